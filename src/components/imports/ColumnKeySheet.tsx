import type {ImportColumn} from '@hallkeep/contract';
import {ChoiceSheet} from '../fields/ChoiceSheet';
import {useSearch} from '../pages';

export const IGNORED_COLUMN = {id: 'ignored', title: 'Not imported'};

interface Props {
  header: string;
  columns: ImportColumn[];
  onPick(key: string | null): void;
  onClose(): void;
}

export function ColumnKeySheet({header, columns, onPick, onClose}: Props) {
  const {q = '', ...search} = useSearch();
  const choices = [
    IGNORED_COLUMN,
    ...columns.map(({key, label}) => ({id: key, title: label})),
  ].filter(({title}) => title.toLowerCase().includes(q.toLowerCase()));
  return (
    <ChoiceSheet
      title={`What is in “${header}”?`}
      search={search}
      listing={{data: choices, refresh: async () => {}}}
      onPick={id => onPick(id === IGNORED_COLUMN.id ? null : id)}
      onClose={onClose}
    />
  );
}
