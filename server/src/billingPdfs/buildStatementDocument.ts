import {
  formatDay,
  formatMoney,
  formatStatementLineNumber,
  formatStatementNumber,
  inWords,
} from '@hallkeep/contract';
import type {StatementLine} from '@hallkeep/contract';
import {getDebtor, selectStatementLines} from '../billing/debtorQueries';
import {formatFee} from '../billing/formatFee';
import {invalidField, refused} from '../platform/AppError';
import type {Condition, DayRange} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';
import {ledgerColumns} from './documentParts';
import type {BillingDocument} from './renderBillingPdf';

const MAX_STATEMENT_LINES = 5000;

const formatLine = (line: StatementLine, currency: string) => [
  formatDay(line.day),
  formatStatementLineNumber(line),
  line.kind === 'invoice'
    ? formatFee(line)
    : `${inWords(line.kind)}: ${formatFee(line)}`,
  formatMoney(line.amountMinor, currency),
  formatMoney(line.balanceMinor, currency),
];

/** `invoiceCondition` limits the statement to some of the debtor's invoices. */
export async function buildStatementDocument(
  scope: WorkspaceScope,
  debtorId: string,
  {from, to = scope.today}: DayRange,
  invoiceCondition?: Condition,
): Promise<BillingDocument> {
  if (from && from > to) {
    throw invalidField('from', 'The start cannot be after today.');
  }
  const {currency} = scope.workspace;
  const debtor = await getDebtor(scope, debtorId);
  const history = await selectStatementLines(scope, debtorId, invoiceCondition)
    .where('day', '<=', to)
    .orderBy('day')
    .orderBy('id')
    .execute();
  const lines = history.filter(({day}) => !from || day >= from);
  if (lines.length > MAX_STATEMENT_LINES) {
    throw refused(
      'This statement is too long. Choose a shorter period.',
      'from',
    );
  }

  const formatBalance = (line?: StatementLine) =>
    formatMoney(line?.balanceMinor ?? 0, currency);
  const openingBalance = formatBalance(history.at(-lines.length - 1));
  const closingBalance = formatBalance(history.at(-1));
  return {
    kind: 'Statement',
    number: formatStatementNumber(debtorId, to),
    summary: `Attached is the statement of ${debtor.name}. The balance on ${formatDay(to)} is ${closingBalance}.`,
    isPayable: true,
    blocks: [
      {
        type: 'facts',
        facts: [
          [debtor.kind === 'unit' ? 'Unit' : 'Name', debtor.name],
          ['From', from && formatDay(from)],
          ['Up to', formatDay(to)],
          ['Balance', closingBalance],
        ],
      },
      {
        type: 'table',
        columns: [...ledgerColumns, {heading: 'Balance', align: 'right'}],
        rows: [
          ['', '', 'Opening balance', '', openingBalance],
          ...lines.map(line => formatLine(line, currency)),
        ],
        totalRow: ['', '', 'Closing balance', '', closingBalance],
      },
    ],
  };
}
