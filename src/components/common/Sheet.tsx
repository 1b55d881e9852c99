import type {PropsWithChildren} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ToastHost} from '../ToastHost';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Takes a fixed height, for a list that changes as one types. */
  tall?: boolean;
}

// iOS ignores presenting or dismissing a modal while another one animates, which
// loses the next sheet or leaves one stuck. So on iOS only the content animates.
const IS_IOS = Platform.OS === 'ios';
const MODAL_ANIMATION = IS_IOS ? 'none' : 'fade';
const CONTENT_ANIMATION = IS_IOS ? FadeIn.duration(150) : undefined;

const styles = StyleSheet.create({content: {flex: 1}});

/** Defers a callback that may open or close another sheet: iOS changes one modal at a time. */
export function runAfterSheetCloses(callback: () => void) {
  requestAnimationFrame(() => callback());
}

/** Open for as long as it is rendered. */
export function Sheet({title, subtitle, onClose, tall, children}: SheetProps) {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={MODAL_ANIMATION}
      aria-label={title}
      onRequestClose={onClose}>
      <Animated.View
        entering={CONTENT_ANIMATION}
        onAccessibilityEscape={onClose}
        style={styles.content}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          className="flex-1 bg-black/50">
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className={tall ? '' : 'grow'}
            style={{minHeight: top + 32}}
          />
          <View
            className={`w-full max-w-2xl shrink self-center rounded-t-sheet bg-white ${tall ? 'flex-1' : ''}`}
            style={{paddingBottom: bottom}}>
            <View className="flex-row items-center pl-4 pr-1 pt-3">
              <View className="flex-1">
                <Text role="heading" size={20} weight="bold">
                  {title}
                </Text>
                {!!subtitle && (
                  <Text size={14} tone="muted">
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
      <ToastHost />
    </Modal>
  );
}
