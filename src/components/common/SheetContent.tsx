import type {PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';

/** The scrolling body of a `Sheet`. */
export function SheetContent({children}: PropsWithChildren) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 p-4 pt-2">
      {children}
    </ScrollView>
  );
}
