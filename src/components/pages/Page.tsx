import {useContext} from 'react';
import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Reading} from '../../store/queries';
import {FreshnessNotice} from './FreshnessNotice';
import {PageHeader} from './PageHeader';
import type {PageHeaderProps} from './PageHeader';

export interface PageProps extends PropsWithChildren, Partial<PageHeaderProps> {
  /** Stands in for the title bar. */
  header?: ReactNode;
  /** The page's main read, whose age the offline banner shows. */
  reading?: Reading<unknown>;
  white?: boolean;
  /** Decoration behind the page, which reaches under the system's bars. */
  backdrop?: ReactNode;
  /** Stays in view beneath the content. */
  footer?: ReactNode;
}

/** The frame of every screen: clear of the system's bars and of the keyboard. */
export function Page({
  title,
  actions,
  header,
  reading,
  white,
  backdrop,
  footer,
  children,
}: PageProps) {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const clearance = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isAboveTabs ? 0 : bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already has as padding.
      keyboardVerticalOffset={-clearance.paddingBottom}
      className={`flex-1 ${white ? 'bg-white' : 'bg-page'}`}>
      {backdrop}
      <View className="w-full max-w-2xl flex-1 self-center" style={clearance}>
        {title === undefined ? (
          header
        ) : (
          <PageHeader title={title} actions={actions} />
        )}
        <FreshnessNotice reading={reading} />
        {children}
        {!!footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}
