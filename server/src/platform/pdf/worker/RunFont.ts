import type {PDFPage, ops} from '@libpdf/core';
import type {Segment} from './splitByDirection';

export type Operator = ReturnType<typeof ops.fill>;

/** `x` and `y` locate the left end of the baseline, from the bottom left of the page. */
interface Placement {
  x: number;
  y: number;
  size: number;
}

/** Text in one font and one direction. */
export interface TextRun {
  /** At a font size of 1. */
  width: number;
  buildOperators(page: PDFPage, placement: Placement): Operator[];
}

export interface RunFont {
  hasGlyph(character: string): boolean;
  layOut(segment: Segment): TextRun;
}
