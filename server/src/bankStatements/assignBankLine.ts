import {formatMoney} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {getDebtor} from '../billing/debtorQueries';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {KeyedPaymentIndex} from './KeyedPaymentIndex';
import {bankLines, loadKeyedPayments, queryBankLines} from './queries';
import {NO_MATCH} from './types';
import type {LineValues, Match} from './types';

async function matchToDebtor(
  tx: Write,
  line: LineValues,
  debtorId: string,
  asNewPayment = false,
): Promise<Match> {
  const debtor = await getDebtor(tx, debtorId);
  const otherLines = await queryBankLines(tx)
    .select(['amountMinor', 'keyedIn', 'paymentIds'])
    .where(eb => eb.and({importId: line.importId, status: 'matched', debtorId}))
    .where('id', '!=', line.id)
    .execute();
  const match: Match = {
    ...NO_MATCH,
    status: 'matched',
    debtorId,
    reason: asNewPayment ? 'separatePayment' : 'manual',
  };

  if (!asNewPayment) {
    const claimedIds = otherLines.flatMap(({paymentIds}) => paymentIds);
    const keyedPayments = new KeyedPaymentIndex(
      await loadKeyedPayments(tx, [line], debtorId),
    );
    const payment = keyedPayments.claimPayment(
      debtorId,
      line,
      ({paymentIds}) => !claimedIds.includes(paymentIds[0]!),
    );
    if (payment) {
      return {...match, keyedIn: true, paymentIds: payment.paymentIds};
    }
  }

  const owedMinor = otherLines
    .filter(({keyedIn}) => !keyedIn)
    .reduce(
      (balance, {amountMinor}) => balance - amountMinor,
      debtor.balanceMinor,
    );
  if (line.amountMinor > owedMinor) {
    const owed = formatMoney(Math.max(owedMinor, 0), tx.workspace.currency);
    throw refused(
      `This is more than the ${owed} that ${debtor.name} has left to pay.`,
      'debtorId',
    );
  }
  return match;
}

export async function assignBankLine(
  tx: Write,
  id: string,
  {version, debtorId, asNewPayment}: BodyOf<typeof routes.assignBankLine>,
) {
  const line = await bankLines.lock(tx, id, version);
  if (line.status === 'recorded' || line.status === 'duplicate') {
    throw refused('This credit is already recorded.');
  }
  const match = debtorId
    ? await matchToDebtor(tx, line, debtorId, asNewPayment)
    : NO_MATCH;
  return bankLines.update(tx, id, match);
}
