import {PdfString, ops} from '@libpdf/core';
import type {PDF} from '@libpdf/core';
import {readFontFile} from './readFontFile';
import type {RunFont} from './RunFont';
import {getVisualText} from './splitByDirection';

function encodeGlyphIds(glyphIds: number[]) {
  const bytes = Buffer.alloc(glyphIds.length * 2);
  glyphIds.forEach((glyphId, index) => bytes.writeUInt16BE(glyphId, index * 2));
  return PdfString.fromBytes(bytes);
}

/** A font for scripts that have one glyph for each character. */
export function createEmbeddedFont(pdf: PDF, path: string): RunFont {
  const font = pdf.embedFont(readFontFile(path));
  return {
    hasGlyph: character => font.canEncode(character),
    layOut(segment) {
      const text = getVisualText(segment);
      return {
        width: font.widthOfTextAtSize(text, 1),
        buildOperators: (page, {x, y, size}) => [
          ops.beginText(),
          ops.setFont(page.registerFont(font), size),
          ops.moveText(x, y),
          ops.showText(encodeGlyphIds(font.encodeTextToGids(text))),
          ops.endText(),
        ],
      };
    },
  };
}
