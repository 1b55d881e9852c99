import type {Attachment} from '../platform/mail/Mailer';
import {buildSection} from '../platform/pdf/buildSection';
import {renderPdf} from '../platform/pdf/renderPdf';
import type {PdfBlock} from '../platform/pdf/types';
import type {WorkspaceScope} from '../platform/scopes';

/** An invoice, receipt or statement before layout. It never holds staff notes. */
export interface BillingDocument {
  kind:
    | 'Invoice'
    | 'Void invoice'
    | 'Receipt'
    | 'Reversed receipt'
    | 'Reversal'
    | 'Statement';
  number: string;
  /** One sentence, for the mail that carries the PDF. */
  summary: string;
  blocks: PdfBlock[];
  /** Adds the workspace's payment instructions. */
  isPayable: boolean;
}

export async function renderBillingPdf(
  {db, workspace}: WorkspaceScope,
  {kind, number, blocks, isPayable}: BillingDocument,
): Promise<Attachment> {
  const {address, paymentInstructions} = await db
    .selectFrom('workspaces')
    .select(['address', 'paymentInstructions'])
    .where('id', '=', workspace.id)
    .executeTakeFirstOrThrow();
  const {bytes} = await renderPdf({
    title: `${kind} ${number}`,
    subtitle: address ? `${workspace.name}\n${address}` : workspace.name,
    blocks: [
      ...blocks,
      ...buildSection('How to pay', isPayable ? paymentInstructions : null),
    ],
    footer: `${workspace.name} · ${number}`,
  });
  return {
    filename: `${number}.pdf`,
    contentType: 'application/pdf',
    content: bytes,
  };
}
