import {beforeEach, expect, test} from 'vitest';
import {createShop} from '../support/business';
import {PNG_BYTES, uploadImageAs} from '../support/images';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();
const shop = await createShop(server);

let badge;
let personId;
beforeEach(async () => {
  badge = await shop.createBadge();
  personId = (await shop.createCustomer()).id;
});

const awardBadge = () =>
  shop.owner.post(`/badges/${badge.id}/awards`, {personId});
const getBadgeNames = async () => (await shop.getCustomer(personId)).badgeNames;

test('concurrent awards give a customer the badge once', async () => {
  await race(3, awardBadge);
  expect(await getBadgeNames()).toEqual([badge.name]);
});

test('an award can be taken back', async () => {
  await shop.owner.delete(`/badge-awards/${(await awardBadge()).id}`);
  expect(await getBadgeNames()).toEqual([]);
});

test('an archived badge is hidden from its holders', async () => {
  await awardBadge();
  await shop.owner.patch(`/badges/${badge.id}`, {version: 1, archived: true});
  expect(await getBadgeNames()).toEqual([]);
});

test('a member does not see who else holds a badge', async () => {
  await awardBadge();
  const member = await shop.hire('member', {});
  expect(await member.list(`/badges/${badge.id}/awards`)).toEqual([]);
});

test('a member can fetch a badge’s icon', async () => {
  const {url} = await uploadImageAs(shop.owner);
  const {iconUrl} = await shop.createBadge({iconUrl: url});
  const member = await shop.hire('member', {});
  expect((await member.account.raw('GET', iconUrl)).rawPayload).toEqual(
    PNG_BYTES,
  );
});
