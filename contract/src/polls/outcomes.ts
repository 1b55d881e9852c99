import {formatNumber} from '../text';
import type {Poll, PollOption} from './records';

type Turnout = Pick<Poll, 'eligible' | 'voted' | 'quorumPercent'>;
type CountedPoll = Turnout & Pick<Poll, 'options' | 'counts' | 'seats'>;

export type OptionOutcome = 'won' | 'tied' | 'lost';

export interface RankedOption extends PollOption {
  count: number;
  outcome: OptionOutcome;
}

/** The number of ballots, abstentions included, that the quorum requires. */
export const getQuorumCount = ({eligible, quorumPercent}: Turnout): number =>
  Math.ceil((eligible * (quorumPercent ?? 0)) / 100);

export const isQuorumMet = (turnout: Turnout): boolean =>
  turnout.voted >= getQuorumCount(turnout);

/** Undefined when the poll or meeting has no quorum. */
export function describeQuorum(count: number, quorum: number | null) {
  if (!quorum) {
    return undefined;
  }
  return `Quorum of ${formatNumber(quorum)} ${count >= quorum ? 'met' : 'not met'}`;
}

export const describeTurnout = ({voted, eligible}: Turnout): string =>
  `${formatNumber(voted)} of ${formatNumber(eligible)} voted`;

function getOutcome(poll: CountedPoll, count: number): OptionOutcome {
  if (count === 0 || !isQuorumMet(poll)) {
    return 'lost';
  }
  const counts = poll.counts ?? [];
  const higherCount = counts.filter(other => other.count > count).length;
  const equalCount = counts.filter(other => other.count === count).length;
  if (higherCount + equalCount <= poll.seats) {
    return 'won';
  }
  return higherCount < poll.seats ? 'tied' : 'lost';
}

/**
 * Sorts the options by descending count. Options with equal counts that
 * outnumber the remaining seats are `tied`; a tie is never broken.
 */
export function rankOptions(poll: CountedPoll): RankedOption[] {
  return poll.options
    .map((option, index) => {
      const count = poll.counts?.[index]?.count ?? 0;
      return {...option, count, outcome: getOutcome(poll, count)};
    })
    .sort((first, second) => second.count - first.count);
}

export const formatOptionLabels = (options: PollOption[]): string =>
  options.map(({label}) => label).join(', ');

export const getChosenOptions = (
  {options}: Pick<Poll, 'options'>,
  optionIds: string[],
): PollOption[] => options.filter(({id}) => optionIds.includes(id));

export const getWinnerLabel = ({seats}: Pick<Poll, 'seats'>): string =>
  seats > 1 ? 'Elected' : 'Most votes';

/** Summarises a closed poll for alerts, lists and minutes. */
export function describeOutcome(poll: CountedPoll): string {
  if (!isQuorumMet(poll)) {
    return 'The quorum was not met, so nothing is decided.';
  }
  const ranked = rankOptions(poll);
  const winners = ranked.filter(({outcome}) => outcome === 'won');
  const tied = ranked.filter(({outcome}) => outcome === 'tied');
  const sentences = [];
  if (winners.length > 0) {
    sentences.push(`${getWinnerLabel(poll)}: ${formatOptionLabels(winners)}.`);
  }
  if (tied.length > 0) {
    sentences.push(`Tied: ${formatOptionLabels(tied)}.`);
  }
  return sentences.join(' ') || 'No option received a vote.';
}
