import type {Credit} from '../imports/types';
import {MultiMap} from '../imports/worker/MultiMap';
import type {LineValues, Match} from './types';

export type RecordedLine = Pick<
  LineValues,
  'fingerprint' | 'paidOn' | 'amountMinor' | 'debtorId'
>;

const getTransferKey = ({paidOn, amountMinor}: RecordedLine | Credit) =>
  `${paidOn} ${amountMinor}`;

const collectFingerprints = (lines: {fingerprint: string}[]) =>
  new Set(lines.map(({fingerprint}) => fingerprint));

/** Compares the credits of one statement with the lines that are already recorded. */
export class RecordedLineIndex {
  private readonly fingerprints: Set<string>;
  /** The recorded lines that the statement does not contain word for word. */
  private readonly absentLines: MultiMap<string, RecordedLine>;

  constructor(
    recordedLines: RecordedLine[],
    statementLines: {fingerprint: string}[],
  ) {
    const ownFingerprints = collectFingerprints(statementLines);
    this.fingerprints = collectFingerprints(recordedLines);
    this.absentLines = MultiMap.groupBy(
      recordedLines.filter(line => !ownFingerprints.has(line.fingerprint)),
      getTransferKey,
    );
  }

  isRecorded({fingerprint}: Credit) {
    return this.fingerprints.has(fingerprint);
  }

  /**
   * Removes and returns a line that `credit` may repeat in other words. A debtor
   * who was only guessed from the amount does not make it another transfer.
   */
  claimRewordedLine(
    credit: Credit,
    {debtorId, reason}: Pick<Match, 'debtorId' | 'reason'>,
  ) {
    return this.absentLines.takeFirst(
      getTransferKey(credit),
      line => reason === 'amount' || line.debtorId === debtorId,
    );
  }
}
