import {PdfString, ops} from '@libpdf/core';
import type {PDFImage, PDFPage} from '@libpdf/core';
import type {FontSet, TextStyle} from './FontSet';
import {getViewport} from './getViewport';

type Operator = ReturnType<typeof ops.fill>;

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

function encodeGlyphIds(glyphIds: number[]) {
  const bytes = Buffer.alloc(glyphIds.length * 2);
  glyphIds.forEach((glyphId, index) => bytes.writeUInt16BE(glyphId, index * 2));
  return PdfString.fromBytes(bytes);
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
    const runOperators = this.fonts
      .splitRuns(line, style)
      .flatMap(({font, text}) => [
        ops.setFont(this.page.registerFont(font), style.size),
        ops.showText(encodeGlyphIds(font.encodeTextToGids(text))),
      ]);
    this.operators.push(
      setFillColor(style.color),
      ops.beginText(),
      ops.moveText(x, this.viewport.height - baseline),
      ...runOperators,
      ops.endText(),
    );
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
