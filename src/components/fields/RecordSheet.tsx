import type {ReactNode} from 'react';
import {useList} from '../../store/queries';
import type {ItemOf, ListRoute, RouteInput} from '../../store/queries';
import {useSearch} from '../pages/useSearch';
import {ChoiceSheet} from './ChoiceSheet';
import type {Choice} from './ChoiceSheet';

export interface RecordSource<R extends ListRoute> {
  route: R;
  input?: RouteInput<R> & {query?: object};
  describe(item: ItemOf<R>): Omit<Choice, 'id'>;
  /** What a field holds, where that is not the record's own id. */
  idOf?(item: ItemOf<R>): string;
}

interface Props<R extends ListRoute> extends RecordSource<R> {
  title: string;
  action?: ReactNode;
  onPick(item: ItemOf<R>): void;
  onClose(): void;
}

/** Picks one record from a list that is searched on the server. */
export function RecordSheet<R extends ListRoute>({
  route,
  input,
  describe,
  onPick,
  ...sheet
}: Props<R>) {
  const {q, ...search} = useSearch();
  const listing = useList(route, {
    ...input!,
    query: {...input?.query, q},
  });
  const records = listing.data;
  return (
    <ChoiceSheet
      {...sheet}
      search={search}
      listing={{
        ...listing,
        data: records?.map(item => ({id: item.id, ...describe(item)})),
      }}
      onPick={id => onPick(records!.find(item => item.id === id)!)}
    />
  );
}
