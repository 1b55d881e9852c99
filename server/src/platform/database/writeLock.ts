/*
 * A write holds a shared advisory lock that identifies its workspace. Nothing
 * waits on it: it shows other connections, through pg_locks, which workspaces
 * have an open write.
 */

export const WRITE_LOCK_CLASS = 1;

/** The last 28 bits of the id, which are random and fit a positive `integer`. */
export const getWriteLockKey = (workspaceId: string) =>
  parseInt(workspaceId.slice(-7), 16);
