import {runPdfTask} from './runPdfTask';
import type {RenderRequest} from './types';

/** Lays out `content` on A4 pages. `fields` locates its signature boxes. */
export async function renderPdf(content: RenderRequest) {
  const {bytes, fields} = await runPdfTask('renderPdf', content);
  return {bytes: Buffer.from(bytes), fields};
}
