import {buildVoucherBody, createBusinessFixtures} from '../support/business';
import {unique} from '../support/unique';

let nextMinPoints = 1_000_000;

const buildCustomerRequest = (_, {personId}) => ({id: personId});

export const listTiers = () => ({});

export const createTier = () => ({
  body: {
    name: unique('Tier '),
    minPoints: nextMinPoints++,
    pointsPerUnit: 1.15,
    anniversaryPoints: 50,
  },
});

export async function getTier({owner}) {
  const {id} = await owner.post('/tiers', createTier().body);
  return {id};
}

export const updateTier = async office => ({
  ...(await getTier(office)),
  body: {version: 1, pointsPerUnit: 2},
});

export const deleteTier = getTier;

export const listPointsEntries = buildCustomerRequest;

export const adjustPoints = (_, {personId}) => ({
  id: personId,
  body: {points: 25, reason: 'Goodwill'},
});

export const listVouchers = () => ({query: {status: 'available'}});

export async function getVoucher(office) {
  const {id} = await createBusinessFixtures(office).createVoucher({
    pointsPrice: 10,
  });
  return {id};
}

export const createVoucher = () => ({body: buildVoucherBody()});

export const updateVoucher = async office => ({
  ...(await getVoucher(office)),
  body: {version: 1, quantity: 20},
});

export const listVoucherIssues = getVoucher;

export async function getVoucherIssue(office, {personId}) {
  const issue = await createBusinessFixtures(office).issueVoucher(personId);
  return {id: issue.voucherId, issueId: issue.id};
}

export const listCustomerVouchers = buildCustomerRequest;

export async function issueVoucher(office, {personId}) {
  await createBusinessFixtures(office).adjustPoints(personId, 10);
  return {...(await getVoucher(office)), body: {personId}};
}

export async function issueVoucherToTier(office) {
  const voucher = await createBusinessFixtures(office).createVoucher();
  const tier = await getTier(office);
  return {id: voucher.id, body: {tierId: tier.id}};
}

export async function revokeVoucherIssue(office, {personId}) {
  const {id} = await createBusinessFixtures(office).issueVoucher(personId);
  return {id};
}

export const listBadges = () => ({});

export async function getBadge(office) {
  const {id} = await createBusinessFixtures(office).createBadge();
  return {id};
}

export const createBadge = () => ({body: {name: unique('Badge ')}});

export const updateBadge = async office => ({
  ...(await getBadge(office)),
  body: {version: 1, archived: true},
});

export const listBadgeAwards = getBadge;

export const listCustomerBadges = buildCustomerRequest;

export const awardBadge = async (office, {personId}) => ({
  ...(await getBadge(office)),
  body: {personId},
});

export async function revokeBadgeAward(office, {personId}) {
  const badge = await getBadge(office);
  const {id} = await office.owner.post(`/badges/${badge.id}/awards`, {
    personId,
  });
  return {id};
}
