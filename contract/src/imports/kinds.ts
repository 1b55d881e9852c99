import {capitalise} from '../text';
import {personNouns} from '../access';
import type {Module} from '../access';

export const importKinds = [
  'units',
  'people',
  'catalog-items',
  'invoices',
  'bank-statement',
] as const;
export type ImportKind = (typeof importKinds)[number];

export const importKindsByModule: Record<Module, readonly ImportKind[]> = {
  business: ['catalog-items', 'people'],
  property: ['units', 'people', 'invoices', 'bank-statement'],
  org: ['people', 'invoices', 'bank-statement'],
};

export const getImportKindLabel = (kind: ImportKind, module: Module): string =>
  ({
    units: 'Units',
    people: `${capitalise(personNouns[module])}s`,
    'catalog-items': 'Catalogue',
    invoices: 'Unpaid invoices',
    'bank-statement': 'Bank statement',
  })[kind];
