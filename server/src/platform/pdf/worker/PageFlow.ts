import {PdfNumber} from '@libpdf/core';
import type {PDF} from '@libpdf/core';
import {palette} from '@hallkeep/contract';
import type {FontSet, TextStyle} from './FontSet';
import {PageCanvas} from './PageCanvas';

export const A4 = {width: 595.28, height: 841.89};
export const MARGIN = 50;
export const CONTENT_WIDTH = A4.width - 2 * MARGIN;
export const COLUMN_GAP = 14;

const CONTENT_BOTTOM = A4.height - 72;
const LINE_SPACING = 1.45;
const MAX_UNBROKEN_LINES = 4;
const MAX_FOOTER_LINES = 3;
const PAGE_NUMBER_WIDTH = 70;

export const textStyles = {
  title: {face: 'semibold', size: 20, color: palette.purple},
  heading: {face: 'semibold', size: 12, color: palette.purple},
  body: {face: 'regular', size: 10, color: palette.ink},
  strong: {face: 'semibold', size: 10, color: palette.ink},
  muted: {face: 'regular', size: 10, color: palette.muted},
  footer: {face: 'regular', size: 8, color: palette.muted},
} satisfies Record<string, TextStyle>;

export interface Cell {
  text: string;
  style: TextStyle;
  width: number;
  align?: 'left' | 'right';
}

/** Appends pages to a PDF and fills them from the top down. */
export class PageFlow {
  /** The distance of the cursor from the top of the current page. */
  y = MARGIN;
  /** Called at the top of each new page, to repeat a table's header. */
  onPageAdded?: () => void;
  private readonly canvases: PageCanvas[] = [];

  constructor(
    private readonly pdf: PDF,
    readonly fonts: FontSet,
  ) {
    this.addPage();
  }

  get canvas() {
    return this.canvases.at(-1)!;
  }

  get pageNumber() {
    return this.pdf.getPageCount();
  }

  addPage() {
    const page = this.pdf.addPage(A4);
    // Without these, the page inherits the values of an uploaded file's page tree.
    page.dict.set('Rotate', PdfNumber.of(0));
    page.dict.set('CropBox', page.dict.get('MediaBox')!);
    this.canvases.push(new PageCanvas(page, this.fonts));
    this.canvas.fillBox({...A4, x: 0, y: 0, height: 8}, palette.purple);
    this.y = MARGIN;
    this.onPageAdded?.();
  }

  ensureSpace(height: number) {
    if (this.y + height > CONTENT_BOTTOM) {
      this.addPage();
    }
  }

  drawRule(color: string) {
    this.canvas.fillBox(
      {x: MARGIN, y: this.y, width: CONTENT_WIDTH, height: 0.75},
      color,
    );
  }

  drawParagraph(text: string, style: TextStyle) {
    this.drawRow([{text, style, width: CONTENT_WIDTH}]);
  }

  /** Draws cells side by side. A long row continues on the next page. */
  drawRow(cells: Cell[], padding = 0) {
    const cellLines = cells.map(({text, style, width}) =>
      this.fonts.wrapText(text, style, width),
    );
    const lineCount = Math.max(...cellLines.map(lines => lines.length));
    const fontSize = Math.max(...cells.map(({style}) => style.size));
    const lineHeight = fontSize * LINE_SPACING;
    this.ensureSpace(
      Math.min(lineCount, MAX_UNBROKEN_LINES) * lineHeight + 2 * padding,
    );
    this.y += padding;
    for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
      this.ensureSpace(lineHeight);
      const line = cells.map((cell, cellIndex) => ({
        ...cell,
        text: cellLines[cellIndex]?.[lineIndex] ?? '',
      }));
      this.drawLine(this.canvas, line, this.y + fontSize * 1.1);
      this.y += lineHeight;
    }
    this.y += padding;
  }

  /** Adds the footers, and writes every page. */
  finish(footer = '') {
    const style = textStyles.footer;
    const width = CONTENT_WIDTH - PAGE_NUMBER_WIDTH;
    const baseline = CONTENT_BOTTOM + 22;
    const footerLines = this.fonts
      .wrapText(footer, style, width)
      .slice(0, MAX_FOOTER_LINES);
    this.canvases.forEach((canvas, pageIndex) => {
      const text = `Page ${pageIndex + 1} of ${this.canvases.length}`;
      this.drawLine(
        canvas,
        [{text, style, width: CONTENT_WIDTH, align: 'right'}],
        baseline,
      );
      footerLines.forEach((line, lineIndex) => {
        const offset = lineIndex * style.size * LINE_SPACING;
        canvas.drawText(line, MARGIN, baseline + offset, style);
      });
      canvas.flush();
    });
  }

  private drawLine(canvas: PageCanvas, cells: Cell[], baseline: number) {
    let x = MARGIN;
    for (const {text, style, width, align} of cells) {
      const indent =
        align === 'right' ? width - this.fonts.measureWidth(text, style) : 0;
      canvas.drawText(text, x + indent, baseline, style);
      x += width + COLUMN_GAP;
    }
  }
}
