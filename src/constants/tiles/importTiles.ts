import type {Tile} from './Tile';

export const importTile: Tile = {
  label: 'Import',
  icon: 'file-import',
  colour: 'green',
  permission: 'oversight:full',
  to: ['NewImport'],
  caption: () => 'Excel or CSV',
};

export const bankStatementTile: Tile = {
  label: 'Bank',
  icon: 'bank',
  colour: 'blue',
  permission: 'oversight:full',
  to: ['NewImport', {kind: 'bank-statement'}],
  caption: () => 'Statements',
};
