import {PDF} from '@libpdf/core';
import type {PDFImage} from '@libpdf/core';
import {palette} from '@hallkeep/contract';
import type {Signature, SignatureStamp} from '../types';
import {FontSet} from './FontSet';
import type {TextStyle} from './FontSet';
import {hideEmptyTextFields} from './formFields';
import {PageCanvas} from './PageCanvas';
import type {Box} from './PageCanvas';

const NAME_STYLE: TextStyle = {face: 'italic', size: 26, color: palette.ink};
const CAPTION_STYLE: TextStyle = {
  face: 'regular',
  size: 7,
  color: palette.muted,
};
const CAPTION_HEIGHT_RATIO = 0.2;
const MAX_IMAGE_PIXELS = 4_000_000;
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

/** Centres one line in `box`, shrinking it to fit. */
function drawFittedText(
  canvas: PageCanvas,
  text: string,
  style: TextStyle,
  box: Box,
) {
  const width = canvas.fonts.measureWidth(text, style);
  const scale = Math.min(
    1,
    box.width / width,
    (box.height * 0.75) / style.size,
  );
  const size = style.size * scale;
  const x = box.x + (box.width - width * scale) / 2;
  const baseline = box.y + box.height / 2 + size * 0.35;
  canvas.drawText(text, x, baseline, {...style, size});
}

function drawFittedImage(canvas: PageCanvas, image: PDFImage, box: Box) {
  const width = Math.min(box.width, box.height * image.aspectRatio);
  const height = width / image.aspectRatio;
  canvas.drawImage(image, {
    x: box.x + (box.width - width) / 2,
    y: box.y + (box.height - height) / 2,
    width,
    height,
  });
}

export function stampSignatures(
  pdf: PDF,
  fonts: FontSet,
  stamps: SignatureStamp[],
) {
  const pages = pdf.getPages();
  for (const {name, png, caption, fields} of stamps) {
    const image = png && pdf.embedPng(png);
    for (const field of fields) {
      const page = pages[field.page - 1]!;
      const canvas = new PageCanvas(page, fonts);
      const {viewport} = canvas;
      const fieldHeight = field.height * viewport.height;
      const captionHeight = fieldHeight * CAPTION_HEIGHT_RATIO;
      const box = {
        x: field.x * viewport.width,
        y: field.y * viewport.height,
        width: field.width * viewport.width,
        height: fieldHeight - captionHeight,
      };
      hideEmptyTextFields(pdf, page, {...box, height: fieldHeight});
      if (image) {
        drawFittedImage(canvas, image, box);
      } else {
        drawFittedText(canvas, name, NAME_STYLE, box);
      }
      drawFittedText(canvas, caption, CAPTION_STYLE, {
        ...box,
        y: box.y + box.height,
        height: captionHeight,
      });
      canvas.flush();
    }
  }
}

// Read from the header, since decoding allocates the whole image.
function readPngPixelCount(png: Uint8Array) {
  const bytes = Buffer.from(png);
  return (
    bytes.readUInt32BE(PNG_WIDTH_OFFSET) * bytes.readUInt32BE(PNG_HEIGHT_OFFSET)
  );
}

/** Checked before a signature is stored, so that it cannot block completion. */
export function canStampSignature({name, png}: Signature) {
  const pdf = PDF.create();
  if (!png) {
    return new FontSet(pdf).canRender(name, NAME_STYLE);
  }
  try {
    if (readPngPixelCount(png) > MAX_IMAGE_PIXELS) {
      return false;
    }
    pdf.embedPng(png);
    return true;
  } catch {
    return false;
  }
}
