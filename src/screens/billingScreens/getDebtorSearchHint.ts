import type {Module} from '@hallkeep/contract';

export const getDebtorSearchHint = (module: Module) =>
  module === 'property' ? 'Unit, name or number' : 'Name or number';
