import {
  formatInstant,
  formatNumber,
  getSignerFields,
  routes,
  utcOffsetIn,
} from '@hallkeep/contract';
import {documentSigners} from '../documents/queries';
import type {DocumentRow} from '../documents/queries';
import {readFileBytes} from '../platform/files/fileStore';
import type {PdfBlock, PdfContent, SignatureStamp} from '../platform/pdf/types';
import type {WorkspaceScope} from '../platform/scopes';

type SignerRow = Awaited<ReturnType<typeof documentSigners.get>>;

function buildCertificate(
  {workspace, services}: WorkspaceScope,
  document: DocumentRow,
  signers: SignerRow[],
): PdfContent {
  const formatTime = (instant: string | null) =>
    instant
      ? `${formatInstant(instant, workspace.timeZone)} UTC${utcOffsetIn(instant, workspace.timeZone)}`
      : 'Not recorded';
  const signerBlocks = signers.flatMap((signer, index): PdfBlock[] => [
    {type: 'heading', text: `${index + 1}. ${signer.signedName}`},
    {
      type: 'facts',
      facts: [
        ['E-mail', signer.email],
        ['Sent', formatTime(document.sentAt)],
        ['Viewed', formatTime(signer.viewedAt)],
        ['Signed', formatTime(signer.signedAt)],
        ['IP address', signer.signedIp],
        ['Signature', signer.signatureFileId ? 'Drawn' : 'Typed'],
      ],
    },
  ]);
  return {
    title: 'Signing certificate',
    subtitle:
      'Each signer used a link issued to their e-mail address, and agreed to sign electronically.',
    blocks: [
      {
        type: 'facts',
        facts: [
          ['Document', document.title],
          ['Sent by', `${document.senderName}, ${workspace.name}`],
          ['Reference', document.id],
          ['Original pages', formatNumber(document.pageAspectRatios.length)],
          ['Original SHA-256', document.fileHash],
        ],
      },
      ...signerBlocks,
    ],
    footer: `Check that this file is unaltered at ${services.settings.PUBLIC_URL}${routes.getCheckPage.path}`,
  };
}

async function buildStamp(
  scope: WorkspaceScope,
  document: DocumentRow,
  signer: SignerRow,
): Promise<SignatureStamp> {
  return {
    name: signer.signedName!,
    png: signer.signatureFileId
      ? await readFileBytes(scope, signer.signatureFileId)
      : undefined,
    caption: `Signed ${formatInstant(signer.signedAt!, scope.workspace.timeZone)}`,
    fields: getSignerFields(document, signer),
  };
}

/** The signatures and the certificate page of a document that everyone has signed. */
export async function buildSealContent(
  scope: WorkspaceScope,
  document: DocumentRow,
) {
  const signers = await documentSigners
    .select(scope)
    .where('documentId', '=', document.id)
    .orderBy('signingOrder')
    .execute();
  return {
    appendix: buildCertificate(scope, document, signers),
    stamps: await Promise.all(
      signers.map(signer => buildStamp(scope, document, signer)),
    ),
  };
}
