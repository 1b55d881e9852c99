import {ops} from '@libpdf/core';
import type {PDF, PDFFormXObject} from '@libpdf/core';
import * as harfbuzz from 'harfbuzzjs';
import {memoize} from '../../memoize';
import {readFontFile} from './readFontFile';
import type {RunFont} from './RunFont';
import type {Segment} from './splitByDirection';

// Reused, because WebAssembly memory is freed only after a task ends.
const buffer = new harfbuzz.Buffer();

const loadFont = memoize(path => {
  const face = new harfbuzz.Face(new harfbuzz.Blob(readFontFile(path)));
  return {font: new harfbuzz.Font(face), unitsPerEm: face.upem};
});

/** Returns the glyphs from left to right, positioned in font units. */
function shapeSegment(font: harfbuzz.Font, {text, isRightToLeft}: Segment) {
  buffer.clearContents();
  buffer.addText(text);
  buffer.setDirection(harfbuzz.Direction[isRightToLeft ? 'RTL' : 'LTR']);
  buffer.guessSegmentProperties();
  harfbuzz.shape(font, buffer);

  const positions = buffer.getGlyphPositions();
  const glyphs = [];
  let advance = 0;
  for (const [index, {codepoint: id}] of buffer.getGlyphInfos().entries()) {
    const {xOffset, yOffset, xAdvance} = positions[index]!;
    glyphs.push({id, x: advance + xOffset, y: yOffset});
    advance += xAdvance;
  }
  return {glyphs, advance};
}

/** Converts a TrueType outline. PDF has no quadratic curve, so each becomes the equal cubic one. */
const buildPathOperators = (commands: harfbuzz.SvgPathCommand[]) =>
  commands.map(({type, values}, index) => {
    const [x = 0, y = 0] = values.slice(-2);
    switch (type) {
      case 'M':
        return ops.moveTo(x, y);
      case 'L':
        return ops.lineTo(x, y);
      case 'Q': {
        const [startX = 0, startY = 0] = commands[index - 1]!.values.slice(-2);
        const [controlX = 0, controlY = 0] = values;
        return ops.curveTo(
          (startX + 2 * controlX) / 3,
          (startY + 2 * controlY) / 3,
          (x + 2 * controlX) / 3,
          (y + 2 * controlY) / 3,
          x,
          y,
        );
      }
      default:
        return ops.closePath();
    }
  });

/**
 * A font for scripts that join, reorder or stack their letters. The PDF library
 * embeds only unshaped text, so HarfBuzz's glyphs are drawn as outlines.
 */
export function createShapedFont(pdf: PDF, path: string): RunFont {
  const {font, unitsPerEm} = loadFont(path);
  const glyphForms = new Map<number, PDFFormXObject>();

  function getGlyphForm(glyphId: number) {
    // The box only has to enclose every glyph.
    const reach = 10 * unitsPerEm;
    const form =
      glyphForms.get(glyphId) ??
      pdf.createFormXObject({
        bbox: {x: -reach, y: -reach, width: 2 * reach, height: 2 * reach},
        operators: [
          ...buildPathOperators(font.glyphToJson(glyphId)),
          ops.fill(),
        ],
      });
    glyphForms.set(glyphId, form);
    return form;
  }

  return {
    hasGlyph: character =>
      Boolean(font.nominalGlyph(character.codePointAt(0)!)),
    layOut(segment) {
      const {glyphs, advance} = shapeSegment(font, segment);
      return {
        width: advance / unitsPerEm,
        buildOperators(page, {x, y, size}) {
          const scale = size / unitsPerEm;
          return glyphs.flatMap(glyph => [
            ops.pushGraphicsState(),
            ops.concatMatrix(
              scale,
              0,
              0,
              scale,
              x + glyph.x * scale,
              y + glyph.y * scale,
            ),
            ops.paintXObject(page.registerXObject(getGlyphForm(glyph.id))),
            ops.popGraphicsState(),
          ]);
        },
      };
    },
  };
}
