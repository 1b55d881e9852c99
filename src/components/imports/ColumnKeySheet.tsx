import type {ImportColumn} from '@hallkeep/contract';
import {LocalChoiceSheet} from '../fields';

export const IGNORED_COLUMN = {id: 'ignored', title: 'Not imported'};

interface Props {
  header: string;
  columns: ImportColumn[];
  onPick(key: string | null): void;
  onClose(): void;
}

export function ColumnKeySheet({header, columns, onPick, onClose}: Props) {
  const choices = [
    IGNORED_COLUMN,
    ...columns.map(({key, label}) => ({id: key, title: label})),
  ];
  return (
    <LocalChoiceSheet
      title={`What is in “${header}”?`}
      choices={{data: choices}}
      onPick={id => onPick(id === IGNORED_COLUMN.id ? null : id)}
      onClose={onClose}
    />
  );
}
