import {PDF} from '@libpdf/core';

/** A PDF with a page for each of `pages`, which are `addPage` options. */
export async function createPdf(pages = [{}], edit = () => {}) {
  const pdf = PDF.create();
  for (const options of pages) {
    pdf
      .addPage({size: 'a4', ...options})
      .drawText('Tenancy agreement', {x: 60, y: 760, size: 24});
  }
  await edit(pdf);
  return Buffer.from(await pdf.save());
}

/**
 * The text items of a PDF as pdf.js displays them: `x` and `y` locate the start
 * of the baseline, in fractions of the page from its top left.
 */
export async function readPdfItems(bytes) {
  const {Util, getDocument} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({data: new Uint8Array(bytes), verbosity: 0})
    .promise;
  const items = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: 1});
    for (const {str, transform, width} of (await page.getTextContent()).items) {
      const [scaleX, , , scaleY, x, y] = Util.transform(
        viewport.transform,
        transform,
      );
      items.push({
        text: str,
        page: pageNumber,
        x: x / viewport.width,
        y: y / viewport.height,
        right: (x + width) / viewport.width,
        isUpright: scaleX > 0.01 && scaleY < -0.01,
      });
    }
  }
  await pdf.destroy();
  return items.filter(({text}) => text.trim());
}

export const readPdfText = async bytes =>
  (await readPdfItems(bytes)).map(({text}) => text.trim()).join(' ');
