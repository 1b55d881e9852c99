import type {PDF} from '@libpdf/core';
import {memoize} from '../../memoize';
import {createEmbeddedFont} from './createEmbeddedFont';
import {createShapedFont} from './createShapedFont';
import {
  FACE_PATHS,
  findShapedFontPath,
  getFallbackFontPath,
  replaceMissingSigns,
} from './fontCatalog';
import type {Face} from './fontCatalog';
import type {RunFont, TextRun} from './RunFont';
import {splitByDirection} from './splitByDirection';
import type {Segment} from './splitByDirection';

/** Replaces each sequence of characters that no font has. */
const OMISSION_MARK = '[…]';
const LINE_BREAK_OPPORTUNITY = /(?<=[ \p{Script=Han}])/u;
const CHARACTER_BOUNDARY = /(?=\P{M})/u;
// A joiner after an Arabic or Indic letter is kept, because it changes the letter's form.
const INVISIBLE_CHARACTER =
  /(?!(?<=[\u0600-\u0bff])\p{Join_Control})\p{Default_Ignorable_Code_Point}/gu;

export interface TextStyle {
  face: Face;
  size: number;
  color: string;
}

const normalizeText = (text: string) =>
  replaceMissingSigns(text)
    .normalize('NFC')
    .replace(/\p{Cc}/gu, ' ')
    .replace(INVISIBLE_CHARACTER, '');

/** The fonts of one PDF. A font is loaded when its first character is needed. */
export class FontSet {
  private readonly getEmbeddedFont;
  private readonly getShapedFont;

  constructor(pdf: PDF) {
    this.getEmbeddedFont = memoize(path => createEmbeddedFont(pdf, path));
    this.getShapedFont = memoize(path => createShapedFont(pdf, path));
  }

  canRender(text: string, {face}: TextStyle) {
    return this.splitByFont(normalizeText(text), face).every(({font}) => font);
  }

  /** Returns the runs of one line, from left to right. */
  layOutLine(line: string, {face}: TextStyle) {
    return splitByDirection(normalizeText(line)).flatMap(segment =>
      this.layOutSegment(segment, face),
    );
  }

  measureWidth(line: string, style: TextStyle) {
    return this.layOutLine(line, style).reduce(
      (sum, run) => sum + run.width * style.size,
      0,
    );
  }

  wrapText(text: string, style: TextStyle, maxWidth: number) {
    return text
      .split(/\r?\n/)
      .flatMap(line => this.wrapLine(normalizeText(line), style, maxWidth));
  }

  private wrapLine(text: string, style: TextStyle, maxWidth: number) {
    const measure = (token: string) => this.measureWidth(token, style);
    // A word that is wider than the line breaks between characters.
    const tokens = text
      .split(LINE_BREAK_OPPORTUNITY)
      .flatMap(word =>
        measure(word.trimEnd()) > maxWidth
          ? word.split(CHARACTER_BOUNDARY)
          : word,
      );
    const lines: string[] = [];
    let line = '';
    let lineWidth = 0;
    for (const token of tokens) {
      if (line && lineWidth + measure(token.trimEnd()) > maxWidth) {
        lines.push(line.trimEnd());
        line = '';
        lineWidth = 0;
      }
      line += token;
      lineWidth += measure(token);
    }
    return [...lines, line.trimEnd()];
  }

  private layOutSegment(segment: Segment, face: Face): TextRun[] {
    const {isRightToLeft} = segment;
    const runs = this.splitByFont(segment.text, face).map(({font, text}) =>
      font
        ? font.layOut({text, isRightToLeft})
        : this.getEmbeddedFont(FACE_PATHS[face]).layOut({
            text: OMISSION_MARK,
            isRightToLeft,
          }),
    );
    return isRightToLeft ? runs.reverse() : runs;
  }

  private splitByFont(text: string, face: Face) {
    const parts: {font?: RunFont; text: string}[] = [];
    for (const character of text) {
      const lastPart = parts.at(-1);
      const font = /\p{Join_Control}/u.test(character)
        ? lastPart?.font
        : this.findFont(character, face);
      if (lastPart && lastPart.font === font) {
        lastPart.text += character;
      } else {
        parts.push({font, text: character});
      }
    }
    return parts;
  }

  private findFont(character: string, face: Face) {
    const shapedPath = findShapedFontPath(character);
    const preferredFont = shapedPath
      ? this.getShapedFont(shapedPath)
      : this.getEmbeddedFont(FACE_PATHS[face]);
    if (preferredFont.hasGlyph(character)) {
      return preferredFont;
    }
    const fallbackFont = this.getEmbeddedFont(getFallbackFontPath(character));
    return fallbackFont.hasGlyph(character) ? fallbackFont : undefined;
  }
}
