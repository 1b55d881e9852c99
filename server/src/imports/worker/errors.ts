/** Refuses the whole file. Only `message` and `cause` survive the copy to the main thread. */
export class FileError extends Error {
  constructor(cause: 'invalid' | 'too_large', message: string) {
    super(message, {cause});
  }
}

/** Rejects one row. */
export class RowError extends Error {}
