import type {PdfInspection} from '../types';
import {getViewport} from './getViewport';
import {PdfRejectedError, openPdf} from './openPdf';

export async function inspectPdf(bytes: Uint8Array): Promise<PdfInspection> {
  try {
    const pdf = await openPdf(bytes);
    const viewports = pdf.getPages().map(getViewport);
    return {
      pageAspectRatios: viewports.map(({width, height}) => width / height),
    };
  } catch (error) {
    // Objects are parsed lazily, so any step can fail on a damaged one.
    return {
      rejection:
        error instanceof PdfRejectedError ? error.rejection : 'damaged',
    };
  }
}
