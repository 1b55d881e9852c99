import {runPdfTask} from './runPdfTask';
import type {PdfContent} from './types';

/** Lays out `content` on A4 pages. `fields` locates its signature boxes. */
export async function renderPdf(content: PdfContent) {
  const {bytes, fields} = await runPdfTask('renderPdf', content);
  return {bytes: Buffer.from(bytes), fields};
}
