import {isQuorumMet, rankOptions} from '@hallkeep/contract';
import type {OptionCount, OptionOutcome, PollResults} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {WorkspaceScope} from '../platform/scopes';
import {belongsToPoll, polls} from './queries';

interface FinalTally {
  receipts: string[];
  counts: OptionCount[];
}

/** The exact preimage of `resultHash`, so it has no trailing newline. */
export const formatResultFile = ({receipts, counts}: FinalTally) =>
  [
    ...receipts,
    ...counts.map(({optionId, count}) => `${optionId}:${count}`),
  ].join('\n');

export async function getPollResults(
  scope: WorkspaceScope,
  pollId: string,
): Promise<PollResults> {
  const poll = await polls.get(scope, pollId);
  const turnout = {eligible: poll.eligible, voted: poll.voted};
  if (!poll.resultHash) {
    return turnout;
  }
  const tally = await scope.db
    .selectFrom('pollTallies')
    .select(['receipts', 'counts', 'abstained'])
    .where(belongsToPoll(scope, pollId))
    .$castTo<FinalTally & {abstained: number}>()
    .executeTakeFirstOrThrow();
  const ranked = rankOptions(poll);
  const getOptionIds = (outcome: OptionOutcome) =>
    ranked.filter(option => option.outcome === outcome).map(({id}) => id);
  return {
    ...turnout,
    ...tally,
    quorumMet: isQuorumMet(poll),
    winningOptionIds: getOptionIds('won'),
    tiedOptionIds: getOptionIds('tied'),
    resultHash: poll.resultHash,
  };
}

export async function getResultFile(scope: WorkspaceScope, pollId: string) {
  const {receipts, counts} = await getPollResults(scope, pollId);
  if (!receipts || !counts) {
    throw refused('The result is available once voting has closed.');
  }
  return formatResultFile({receipts, counts});
}
