import type {Db} from './tables';

/** Runs `read` in a read-only transaction whose statements all see the same data. */
export const readSnapshot = <T>(db: Db, read: (snapshot: Db) => Promise<T>) =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
