import {MIN_FIELD_SIZE} from '@hallkeep/contract';
import type {SignatureField} from '@hallkeep/contract';

// Fractions of the page's shorter side.
const DEFAULT_WIDTH = 0.32;
const DEFAULT_HEIGHT = 0.1;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

const clamp = (value: number, min: number, max: number) =>
  Math.min(Math.max(value, min), max);

/** Both arguments are in layout points, so the result is independent of pixel density. */
export const toPageFraction = ({x, y}: Point, pageSize: Size): Point => ({
  x: x / pageSize.width,
  y: y / pageSize.height,
});

function clampToPage(field: SignatureField): SignatureField {
  const width = clamp(field.width, MIN_FIELD_SIZE, 1);
  const height = clamp(field.height, MIN_FIELD_SIZE, 1);
  const x = clamp(field.x, 0, 1 - width);
  const y = clamp(field.y, 0, 1 - height);
  return {...field, x, y, width, height};
}

export const createField = (
  position: Omit<SignatureField, keyof Size>,
  pageAspectRatio: number,
) =>
  clampToPage({
    ...position,
    width: DEFAULT_WIDTH / Math.max(pageAspectRatio, 1),
    height: DEFAULT_HEIGHT * Math.min(pageAspectRatio, 1),
  });

export const moveField = (field: SignatureField, offset: Point) =>
  clampToPage({...field, x: field.x + offset.x, y: field.y + offset.y});

export const scaleField = (field: SignatureField, factor: number) =>
  clampToPage({
    ...field,
    width: field.width * factor,
    height: field.height * factor,
  });
