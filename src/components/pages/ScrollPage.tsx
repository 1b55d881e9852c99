import {ScrollView} from 'react-native';
import {Page} from './Page';
import type {PageProps} from './Page';
import {usePullToRefresh} from './usePullToRefresh';

export interface ScrollPageProps extends PageProps {
  /** False for content that fits the screen and handles drags itself. */
  scrollEnabled?: boolean;
}

export function ScrollPage({
  children,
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
    </Page>
  );
}
