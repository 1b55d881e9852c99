import {ops} from '@libpdf/core';
import type {PDFImage, PDFPage} from '@libpdf/core';
import type {FontSet, TextStyle} from './FontSet';
import {getViewport} from './getViewport';
import type {Operator} from './RunFont';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

function setFillColor(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = Buffer.from(hexColor.slice(1), 'hex');
  return ops.setNonStrokingRGB(red / 255, green / 255, blue / 255);
}

/**
 * Draws in points from the top left of the page as displayed. Operators are
 * buffered until `flush`, since each `page.draw…` call adds a content stream.
 */
export class PageCanvas {
  readonly viewport;
  private readonly operators: Operator[] = [];

  constructor(
    private readonly page: PDFPage,
    readonly fonts: FontSet,
  ) {
    this.viewport = getViewport(page);
  }

  drawText(line: string, x: number, baseline: number, style: TextStyle) {
    const {size, color} = style;
    const y = this.viewport.height - baseline;
    let runX = x;
    this.operators.push(setFillColor(color));
    for (const run of this.fonts.layOutLine(line, style)) {
      this.operators.push(...run.buildOperators(this.page, {x: runX, y, size}));
      runX += run.width * size;
    }
  }

  fillBox(box: Box, color: string) {
    this.operators.push(
      setFillColor(color),
      ops.rectangle(box.x, this.getBottom(box), box.width, box.height),
      ops.fill(),
    );
  }

  drawImage(image: PDFImage, box: Box) {
    this.operators.push(
      ops.pushGraphicsState(),
      ops.concatMatrix(box.width, 0, 0, box.height, box.x, this.getBottom(box)),
      ops.paintXObject(this.page.registerImage(image)),
      ops.popGraphicsState(),
    );
  }

  flush() {
    this.page.drawOperators([
      ops.pushGraphicsState(),
      ops.concatMatrix(this.viewport.matrix),
      ...this.operators.splice(0),
      ops.popGraphicsState(),
    ]);
  }

  private getBottom({y, height}: Box) {
    return this.viewport.height - y - height;
  }
}
