import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Takes a fixed height, for a list that changes as one types. */
  tall?: boolean;
}

/** Open for as long as it is rendered. */
export function Sheet({title, subtitle, onClose, tall, children}: SheetProps) {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/50">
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
    </Modal>
  );
}
