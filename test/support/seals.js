import {onTestFinished} from 'vitest';
import {sealAuditLog} from '../../server/src/seals/sealAuditLog';

/** Opens a transaction on its own connection, which is closed when the test ends. */
export async function beginTransaction(server) {
  const client = await server.database.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  return client;
}

/** Runs `statements` with the append-only triggers disabled, as a superuser or the tables' owner can. */
export const tamperWithLog = (server, statements) =>
  server.database.pool.query(`
    alter table audit_entries disable trigger append_only;
    alter table audit_seals disable trigger append_only;
    ${statements};
    alter table audit_entries enable trigger append_only;
    alter table audit_seals enable trigger append_only`);

/**
 * A workspace with three seals: its creation, units, and unit B-1.
 * `entryId` is the entry of A-2, and the id after it is unused.
 */
export async function createSealedOffice(server) {
  const office = await server.openOffice('property');
  const createUnit = label => office.owner.post('/units', {label});
  await sealAuditLog(server.services);
  await createUnit('A-1');
  const unit = await createUnit('A-2');
  await server.sql("select nextval('audit_entries_id_seq')");
  await createUnit('A-3');
  await sealAuditLog(server.services);
  await createUnit('B-1');
  await sealAuditLog(server.services);
  const [entry] = await office.owner.list('/audit', {entityId: unit.id});
  return {
    ...office,
    createUnit,
    entryId: Number(entry.id),
    verify: query => office.owner.get('/audit/verify', query),
  };
}
