import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Page} from './Page';
import type {PageProps} from './Page';
import {usePullToRefresh} from './usePullToRefresh';

export interface ScrollPageProps extends PageProps {
  /** Stays in view beneath what scrolls. */
  footer?: ReactNode;
  /** False for content that fits the screen and handles drags itself. */
  scrollEnabled?: boolean;
}

export function ScrollPage({
  children,
  footer,
  scrollEnabled,
  ...page
}: ScrollPageProps) {
  return (
    <Page {...page}>
      <ScrollView
        scrollEnabled={scrollEnabled}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(page.reading)}
        contentContainerClassName="grow gap-4 p-4 pt-1">
        {children}
      </ScrollView>
      {!!footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
    </Page>
  );
}
