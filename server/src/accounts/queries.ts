import {sql} from 'kysely';
import type {Scope} from '../platform/scopes';

export const userFor = ({db}: Scope, email: string) =>
  db
    .insertInto('users')
    .values({email})
    .onConflict(conflict => conflict.column('email').doUpdateSet({email}))
    .returningAll()
    .executeTakeFirstOrThrow();

export const getUser = ({db}: Scope, id: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

/** How to name the user in a column: by display name, or else by address. */
export const userName = (userColumn: string) =>
  sql<string | null>`(select coalesce(u.display_name, u.email)
    from users u where u.id = ${sql.ref(userColumn)})`;
