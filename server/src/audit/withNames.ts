import {isId} from '@hallkeep/contract';
import type {AuditEntry} from '@hallkeep/contract';
import type {WorkspaceScope} from '../platform/scopes';
import {findNames} from './findNames';
import type {Reference} from './findNames';

type Entry = Omit<AuditEntry, 'names'>;

const OWN_ID_FIELDS = ['id', 'workspaceId'];

const isIdValue = (value: unknown): value is string =>
  typeof value === 'string' && isId(value);

const listReferences = ({before, after}: Entry): Reference[] =>
  [before, after]
    .flatMap(values => Object.entries(values ?? {}))
    .filter(([field]) => !OWN_ID_FIELDS.includes(field))
    .flatMap(([field, value]) =>
      [value]
        .flat()
        .filter(isIdValue)
        .map(id => ({field, id})),
    );

/** Adds what a reader needs in place of ids. */
export async function withNames(
  scope: WorkspaceScope,
  entries: Entry[],
): Promise<AuditEntry[]> {
  const references = entries.map(listReferences);
  const names = await findNames(scope, references.flat());
  return entries.map((entry, index) => {
    const named = references[index]!.filter(({id}) => names.has(id));
    return {
      ...entry,
      names: Object.fromEntries(named.map(({id}) => [id, names.get(id)!])),
    };
  });
}
