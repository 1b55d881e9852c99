import {Matrix} from '@libpdf/core';
import type {PDFPage} from '@libpdf/core';

/**
 * The page as a viewer displays it, with CropBox and rotation applied. `matrix`
 * maps displayed coordinates, from the bottom left, to the page's user space.
 */
export function getViewport(page: PDFPage) {
  const {x, y, width, height} = page.getCropBox();
  const matrix = {
    0: new Matrix(1, 0, 0, 1, x, y),
    90: new Matrix(0, 1, -1, 0, x + width, y),
    180: new Matrix(-1, 0, 0, -1, x + width, y + height),
    270: new Matrix(0, -1, 1, 0, x, y + height),
  }[page.rotation];
  return page.rotation % 180 === 0
    ? {matrix, width, height}
    : {matrix, width: height, height: width};
}
