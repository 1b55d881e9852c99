import {createContext, useContext} from 'react';
import {View} from 'react-native';
import {formatNumber} from '@hallkeep/contract';
import {useFetchAll, useList} from '../../store/queries';
import type {ItemOf, ListRoute} from '../../store/queries';
import {ActionButton, Button, CheckRow, SearchBox, Text} from '../common';
import type {EmptyStateProps} from '../common';
import {PagedList} from '../pages/PagedList';
import {noMatches, useSearch} from '../pages/useSearch';
import type {Choice} from './ChoiceSheet';
import type {RecordSource} from './RecordSheet';

interface Selection {
  selection: Choice[];
  onChange(selection: Choice[]): void;
}

const SelectionContext = createContext<Selection | null>(null);

function SelectableCard({item}: {item: Choice}) {
  const {selection, onChange} = useContext(SelectionContext)!;
  const others = selection.filter(({id}) => id !== item.id);
  const isSelected = others.length < selection.length;
  return (
    <View className="rounded-card border border-line bg-white">
      <CheckRow
        {...item}
        checked={isSelected}
        onToggle={() => onChange(isSelected ? others : [...others, item])}
      />
    </View>
  );
}

interface Props<R extends ListRoute> extends Selection {
  source: RecordSource<R>;
  empty: EmptyStateProps;
}

/** Selects many records from a paged list. "Select all" adds every match of the search. */
export function SelectionList<R extends ListRoute>(props: Props<R>) {
  const {source, empty, selection, onChange} = props;
  const {q, ...search} = useSearch();
  const input = {...source.input!, query: {...source.input?.query, q}};
  const listing = useList(source.route, input);
  const fetchAll = useFetchAll(source.route);
  const toChoice = (item: ItemOf<R>) => ({
    id: item.id,
    ...source.describe(item),
  });

  async function selectAllMatches() {
    const selectedIds = new Set(selection.map(({id}) => id));
    const matches = await fetchAll(input);
    const added = matches.filter(({id}) => !selectedIds.has(id));
    onChange([...selection, ...added.map(toChoice)]);
  }

  return (
    <>
      <View className="flex-row px-4 pt-1">
        <SearchBox hint="Search" {...search} />
      </View>
      <View className="flex-row items-center pl-4 pr-1">
        <Text size={14} tone="muted" aria-live="polite" className="flex-1">
          {formatNumber(selection.length)} selected
        </Text>
        {selection.length > 0 && (
          <Button look="link" label="Clear" onPress={() => onChange([])} />
        )}
        <ActionButton
          look="link"
          label="Select all"
          disabled={!listing.data?.length}
          onPress={selectAllMatches}
        />
      </View>
      <SelectionContext value={props}>
        <PagedList
          listing={{...listing, data: listing.data?.map(toChoice)}}
          Card={SelectableCard}
          empty={q ? noMatches : empty}
        />
      </SelectionContext>
    </>
  );
}
