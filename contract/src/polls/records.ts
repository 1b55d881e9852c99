import type {InferType} from 'yup';
import {roles} from '../access';
import {is, record} from '../wire';

export const pollStatuses = ['draft', 'scheduled', 'open', 'closed'] as const;
export type PollStatus = (typeof pollStatuses)[number];

const pollOption = is.shape({id: is.id, label: is.text});
export type PollOption = InferType<typeof pollOption>;

const optionCount = is.shape({optionId: is.id, count: is.integer});
export type OptionCount = InferType<typeof optionCount>;

export const pollRecord = record({
  workspaceId: is.id,
  question: is.text,
  description: is.text.nullable(),
  options: is.listOf(pollOption),
  opensAt: is.instant,
  closesAt: is.instant,
  anonymous: is.flag,
  eligibleRoles: is.listOf(is.oneOf(roles)),
  /** The number of winners, and the maximum number of options on one ballot. */
  seats: is.integer,
  quorumPercent: is.integer.nullable(),
  paidUpOnly: is.flag,
  meetingId: is.id.nullable(),
  /** Null also when the caller cannot read the meeting. */
  meetingTitle: is.text.nullable(),
  status: is.oneOf(pollStatuses),
  archived: is.flag,
  /** The size of the roll; 0 until the poll opens. */
  eligible: is.integer,
  /** The number of ballots, abstentions included. */
  voted: is.integer,
  /** `abstained`, `counts` and `resultHash` are null until the poll closes. */
  abstained: is.integer.nullable(),
  counts: is.listOf(optionCount).nullable(),
  resultHash: is.text.nullable(),
  /** `isOnRoll` and `hasVoted` describe the caller. */
  isOnRoll: is.flag,
  hasVoted: is.flag,
});
export type Poll = InferType<typeof pollRecord>;

export const ballotReceiptRecord = is.shape({
  receipt: is.text,
  castAt: is.instant,
});

const ownBallotRecord = ballotReceiptRecord.shape({
  /** Null in an anonymous poll; empty for an abstention. */
  optionIds: is.listOf(is.id).nullable(),
  /** True when the receipt is among those that `resultHash` covers. */
  isCounted: is.flag,
});
export type OwnBallot = InferType<typeof ownBallotRecord>;

export const pollDetailRecord = pollRecord.shape({
  ownBallot: ownBallotRecord.nullable(),
});
export type PollDetail = InferType<typeof pollDetailRecord>;

/** The optional fields are present once the poll has closed. */
export const pollResultsRecord = is.shape({
  eligible: is.integer,
  voted: is.integer,
  abstained: is.integer.optional(),
  quorumMet: is.flag.optional(),
  counts: is.listOf(optionCount).optional(),
  winningOptionIds: is.listOf(is.id).optional(),
  tiedOptionIds: is.listOf(is.id).optional(),
  receipts: is.listOf(is.text).optional(),
  resultHash: is.text.optional(),
});
export type PollResults = InferType<typeof pollResultsRecord>;

/** An entry on the roll. `id` is the voter's user id. */
export const pollVoterRecord = is.shape({
  id: is.id,
  name: is.text,
  /** Present only after a named poll closes; null when no ballot was cast. */
  choices: is.listOf(pollOption).nullable().optional(),
});
export type PollVoter = InferType<typeof pollVoterRecord>;

/** The roll that a poll would get if it opened now. */
export const rollPreviewRecord = is.shape({
  eligible: is.integer,
  inArrearsCount: is.integer,
  withoutAccountCount: is.integer,
});

/** An active Person with no active membership. */
export const memberWithoutAccountRecord = is.shape({
  id: is.id,
  name: is.text,
  isInvited: is.flag,
});
export type MemberWithoutAccount = InferType<typeof memberWithoutAccountRecord>;
