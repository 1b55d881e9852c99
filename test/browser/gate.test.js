import {once} from 'node:events';
import {onTestFinished, test} from 'vitest';
import {expect, startBrowserTest} from '../support/browser';
import {createGateFixture} from '../support/gateFixture';

const {server, openPhone} = await startBrowserTest();

/** Closes the API's port while the preview's files stay served. Returns the restart function. */
async function stopApi() {
  const httpServer = server.app.server;
  const {address, port} = httpServer.address();
  httpServer.close().closeAllConnections();
  await once(httpServer, 'close');
  const restart = async () =>
    httpServer.listening || once(httpServer.listen(port, address), 'listening');
  onTestFinished(restart);
  return restart;
}

const setOffline = (phone, isOffline) =>
  phone.page.context().setOffline(isOffline);

test('Role restriction', async () => {
  const {office, owner, unit} = await createGateFixture(server);
  const guard = await server.signIn();
  await owner.post('/memberships', {email: guard.email, role: 'guard'});
  const phone = await openPhone(guard, office);
  await expect(phone.page.getByRole('tab')).toHaveText([/Visitors/, /Inbox/]);
  await phone.sees('Nobody is expected');
  await phone.screenshot('gate-empty');

  const invoice = {
    unitId: unit.id,
    period: '2025-05',
    feeType: 'Maintenance',
    amountMinor: 10_000,
    dueDate: '2025-05-31',
  };
  await expect(
    guard.post(`${office.path}/invoices`, invoice),
  ).rejects.toMatchObject({status: 403, message: 'Not permitted'});
  expect(await owner.list('/audit', {action: 'denied'})).toMatchObject([
    {actorId: guard.userId, entity: 'invoices'},
  ]);
});

test('Offline visitor decision', async () => {
  const {office, owner, guard, createVisitor} = await createGateFixture(server);
  const visitor = await createVisitor({plate: 'WXY 4412'});
  await createVisitor({name: 'Parcel courier'});
  await createVisitor({name: 'Omar Haddad', plate: 'JKL 209'});
  const phone = await openPhone(guard, office);
  await phone.sees('Mira Tan');

  const restartApi = await stopApi();
  await phone.tap('Approve');
  await phone.sees('Approval queued');
  await phone.sees(/^Offline – last updated \d\d:\d\d/);
  await expect(phone.control('Register a visitor')).toBeDisabled();
  await expect(phone.control('Approve')).toBeEnabled();

  await phone.page.reload();
  await phone.sees(/^Offline – last updated/);
  await phone.sees('Approval queued');
  await phone.screenshot('gate-offline');
  await phone.search('wxy4412');
  await phone.seesNo('Omar Haddad');
  await phone.tap('Mira Tan');
  await phone.sees(visitor.passCode);

  // The access token expires during the outage.
  server.clock.advance({minutes: 20});
  onTestFinished(() => server.clock.release());
  await restartApi();
  await phone.sees('Hassan Idris');
  await phone.seesNo('Approval queued');
  await phone.screenshot('visitor-approved');
  expect(
    await owner.list('/audit', {entityId: visitor.id, actorId: guard.userId}),
  ).toMatchObject([
    {before: {status: 'expected'}, after: {status: 'approved'}},
  ]);

  const ownerPhone = await openPhone(owner, office);
  await ownerPhone.openTab('More');
  await ownerPhone.tap('Audit log');
  await ownerPhone.sees('Hassan Idris changed visitor Mira Tan to approved');
});

test('of two offline decisions, one stands and the other guard is told', async () => {
  const {office, owner, guard, createGuard, createVisitor} =
    await createGateFixture(server);
  const secondGuard = await createGuard('Rosa Diaz');
  const visitor = await createVisitor();
  const approvingPhone = await openPhone(guard, office, {width: 320});
  const rejectingPhone = await openPhone(secondGuard, office);
  for (const phone of [approvingPhone, rejectingPhone]) {
    await phone.sees('Mira Tan');
    await setOffline(phone, true);
  }
  await approvingPhone.tap('Approve');
  await approvingPhone.screenshot('gate-queued-320');
  await rejectingPhone.tap('Reject');
  await rejectingPhone.sees('Reject Mira Tan?');
  await rejectingPhone.tap('Reject');
  await rejectingPhone.sees('Rejection queued');

  await setOffline(rejectingPhone, false);
  await rejectingPhone.sees('Nobody is expected');
  await setOffline(approvingPhone, false);
  await approvingPhone.sees('Mira Tan was already rejected by Rosa Diaz.');
  await approvingPhone.tap('Rejected 1');
  await approvingPhone.screenshot('gate-conflict-320');
  expect(await owner.list('/audit', {entityId: visitor.id})).toMatchObject([
    {
      actorId: guard.userId,
      action: 'conflict',
      after: {requestedStatus: 'approved'},
    },
    {actorId: secondGuard.userId, after: {status: 'rejected'}},
    {action: 'create'},
  ]);
});

test('a walk-in reaches the Inbox of an owner who is in another workspace', async () => {
  const {office, owner, guard, createVisitor} = await createGateFixture(server);
  await createVisitor({walkIn: true, plate: 'WXY 4412'}, guard);
  const shop = await owner.account.post('/workspaces', {
    name: 'Juniper Café',
    module: 'business',
    currency: 'USD',
    timeZone: 'UTC',
  });
  const ownerPhone = await openPhone(owner, shop, {width: 320});
  await ownerPhone.openTab('Inbox');
  await ownerPhone.tap('Mark all read');
  await expect(ownerPhone.control('Mark unread')).toBeVisible();

  const guardPhone = await openPhone(guard, office);
  await guardPhone.tap('Register a visitor');
  await guardPhone.fill('Name', 'Parcel courier');
  await guardPhone.choose('Unit', 'A-2-01');
  await guardPhone.screenshot('visitor-form');
  await guardPhone.tap('Save');
  await guardPhone.sees('Inside 2');

  await expect(ownerPhone.control('Inbox 1 unread')).toBeVisible();
  await ownerPhone.screenshot('inbox-320');
  await ownerPhone.tap('Parcel courier has arrived');
  await ownerPhone.sees('Walk-in');
  await ownerPhone.back();
  await ownerPhone.sees('Property · Owner');
  await expect(ownerPhone.control(/^Inbox$/)).toBeVisible();
});

test('the office pre-registers a visitor, cancels the visit and finds it in the history', async () => {
  const {office, owner} = await createGateFixture(server);
  const phone = await openPhone(owner, office);
  await phone.openTab('Property');
  await phone.tap('Units');
  await phone.tap('A-2-01');
  await phone.tap('Register');
  await phone.fill('Name', 'Lift engineer');
  await phone.tap('Save');
  await phone.sees(/^Pass code$/);
  await phone.screenshot('visitor-expected');
  await phone.tap('Cancel this visit');
  await phone.sees('The gate will no longer expect them.');
  await phone.tap('Cancel this visit');
  await phone.sees('Visit cancelled');
  await phone.back();
  await phone.screenshot('unit-visitors');
  await phone.back();
  await phone.back();

  await phone.tap('Visitors');
  await phone.tap('History');
  await phone.tap('Cancelled');
  await phone.sees('Lift engineer');
  await phone.screenshot('visitor-history');
});

test('a resident applies with the join code and the owner is alerted', async () => {
  const office = await server.openOffice('property');
  const ownerPhone = await openPhone(office.owner, office, {width: 320});
  await ownerPhone.openTab('More');
  await ownerPhone.tap('Join code');
  await ownerPhone.screenshot('join-code-off');
  await ownerPhone.tap('Turn on');
  const code = await ownerPhone.text(/^\w{5}-\w{5}$/).textContent();
  await ownerPhone.screenshot('join-code-on');

  const phone = await openPhone({email: 'lena@example.com'});
  await phone.screenshot('join-picker');
  await phone.tap('Join with a code');
  await phone.fill('Join code', code);
  await phone.fill('Your name', 'Lena Ortiz');
  await phone.screenshot('join-form');
  await phone.tap('Join');
  await phone.sees('Waiting for approval');

  await ownerPhone.back();
  await ownerPhone.openTab('Inbox');
  await ownerPhone.tap('A member is waiting for approval');
  await expect(ownerPhone.control('Approve')).toBeVisible();
});
