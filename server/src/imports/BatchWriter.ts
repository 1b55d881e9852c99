import type {Write} from '../platform/scopes';

const BATCH_SIZE = 2500;

/** Writes an import's records in batches, and publishes the fraction written. */
export class BatchWriter {
  private readonly batches: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly tx: Write,
    private readonly importId: string,
  ) {}

  addRecords<T>(
    records: Iterable<T>,
    writeBatch: (batch: T[]) => Promise<unknown>,
  ) {
    const allRecords = [...records];
    for (let start = 0; start < allRecords.length; start += BATCH_SIZE) {
      this.batches.push(() =>
        writeBatch(allRecords.slice(start, start + BATCH_SIZE)),
      );
    }
  }

  async writeAll() {
    for (const [index, writeBatch] of this.batches.entries()) {
      if (index > 0) {
        this.publishProgress(index / this.batches.length);
      }
      await writeBatch();
    }
  }

  // Not awaited: waiting for a second connection inside a transaction can exhaust the pool.
  private publishProgress(progress: number) {
    const {db, changes, log} = this.tx.services;
    const workspaceId = this.tx.workspace.id;
    db.updateTable('importPreviews')
      .set({progress})
      .where(eb => eb.and({workspaceId, importId: this.importId}))
      .execute()
      .then(() => changes.publish([{workspaceId, topic: 'imports'}]))
      .catch(error => log.warn({err: error, importId: this.importId}));
  }
}
