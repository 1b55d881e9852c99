import {invalidField} from '../platform/AppError';
import {runPdfTask} from '../platform/pdf/runPdfTask';
import {TaskLimitError} from '../platform/workers/createTaskRunner';
import type {PdfRejection} from '../platform/pdf/types';

const rejectionMessages: Record<PdfRejection, string> = {
  not_pdf: 'This file is not a PDF. Save or print it as a PDF, then try again.',
  truncated:
    'This PDF is incomplete: its end is missing or damaged. Download or export it again.',
  damaged: 'This PDF is damaged and cannot be read. Export it again.',
  password_required:
    'This PDF needs a password to open. Save a copy without the password.',
  changes_forbidden:
    'This PDF forbids changes, so it cannot be signed. Ask its author for an unrestricted copy.',
  already_signed:
    'This PDF is already digitally signed, and signing it here would break that signature. Use an unsigned copy.',
};

/** Returns the page aspect ratios of a PDF that can be signed, and refuses any other file. */
export async function inspectUpload(bytes: Buffer) {
  // One copy that is transferred: posting `bytes` would copy them twice.
  const copy = new Uint8Array(bytes);
  const inspection = await runPdfTask('inspectPdf', copy, {
    transferList: [copy.buffer],
  }).catch(error => {
    throw error instanceof TaskLimitError
      ? invalidField(
          'file',
          'This PDF takes too much time or memory to read. Print it to a new PDF, then try again.',
        )
      : error;
  });
  if (inspection.rejection) {
    throw invalidField('file', rejectionMessages[inspection.rejection]);
  }
  return inspection.pageAspectRatios;
}
