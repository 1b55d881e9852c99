import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import type {EmbeddedFont, PDF} from '@libpdf/core';

const FONT_PATHS = {
  regular: 'noto-sans/400Regular/NotoSans_400Regular.ttf',
  semibold: 'noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  italic: 'noto-sans/400Regular_Italic/NotoSans_400Regular_Italic.ttf',
  fallback: 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
};
const REPLACEMENT_CHARACTER = '\uFFFD';
const LINE_BREAK_OPPORTUNITY = /(?<=[ \p{Script=Han}])/u;
// Noto Sans has these glyphs, but they are misordered without a shaping engine.
const NEEDS_SHAPING = /\p{Script=Devanagari}/u;

type Face = keyof typeof FONT_PATHS;

export interface TextStyle {
  face: Face;
  size: number;
  color: string;
}

interface TextRun {
  font: EmbeddedFont;
  text: string;
}

const {resolve} = createRequire(import.meta.url);

const fontFiles: Partial<Record<Face, Buffer>> = {};

const readFontFile = (face: Face) =>
  (fontFiles[face] ??= readFileSync(
    resolve(`@expo-google-fonts/${FONT_PATHS[face]}`),
  ));

const normalizeText = (text: string) =>
  text
    .normalize('NFC')
    .replace(/\p{Cc}/gu, ' ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '');

/** The fonts of one PDF. A face is embedded when its first character is needed. */
export class FontSet {
  private readonly fonts: Partial<Record<Face, EmbeddedFont>> = {};

  constructor(private readonly pdf: PDF) {}

  canRender(text: string, {face}: TextStyle) {
    return [...normalizeText(text)].every(character =>
      this.findFont(character, face),
    );
  }

  /** Splits one line wherever it changes font. */
  splitRuns(line: string, {face}: TextStyle) {
    const runs: TextRun[] = [];
    for (const character of normalizeText(line)) {
      const supportingFont = this.findFont(character, face);
      const font = supportingFont ?? this.getFont(face);
      const text = supportingFont ? character : REPLACEMENT_CHARACTER;
      const lastRun = runs.at(-1);
      if (lastRun?.font === font) {
        lastRun.text += text;
      } else {
        runs.push({font, text});
      }
    }
    return runs;
  }

  measureWidth(line: string, style: TextStyle) {
    return this.splitRuns(line, style).reduce(
      (width, {font, text}) => width + font.widthOfTextAtSize(text, style.size),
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
      .flatMap(word => (measure(word.trimEnd()) > maxWidth ? [...word] : word));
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

  private findFont(character: string, preferredFace: Face) {
    const faces: Face[] = [preferredFace, 'fallback'];
    const face = faces.find(each => this.getFont(each).canEncode(character));
    return face && !NEEDS_SHAPING.test(character)
      ? this.getFont(face)
      : undefined;
  }

  private getFont(face: Face) {
    return (this.fonts[face] ??= this.pdf.embedFont(readFontFile(face)));
  }
}
