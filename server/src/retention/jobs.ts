import type {Domain} from '../platform/Domain';
import {defineJob} from '../platform/jobs/defineJob';
import {deleteExpiredRows} from './deleteExpiredRows';
import {deleteUnattachedFiles} from './deleteUnattachedFiles';
import {discardOldPreviews} from './discardOldPreviews';

export const pruneJob = defineJob({
  name: 'prune_expired_data',
  schedule: '35 * * * *',
  async run(services) {
    const scope = {db: services.db, now: services.clock.now(), services};
    await deleteExpiredRows(scope);
    await discardOldPreviews(scope);
    await deleteUnattachedFiles(scope);
  },
});

export const retentionDomain: Domain = {jobs: [pruneJob]};
