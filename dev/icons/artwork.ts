import {palette} from '@hallkeep/contract';
import {LOGO_PATH} from '../../src/constants/logo';

const SHAPES = {
  square: {cornerRadius: 0, logoScale: 1},
  rounded: {cornerRadius: 20, logoScale: 1},
  circle: {cornerRadius: 36, logoScale: 0.85},
};

export type IconShape = keyof typeof SHAPES;

export interface IconImage {
  /** Relative to the project root. */
  path: string;
  pixels: number;
  shape: IconShape;
}

export const LAUNCH_LOGO_POINTS = 96;
export const CIRCLE_LOGO_SCALE = SHAPES.circle.logoScale;

export function buildIconSvg(shape: IconShape) {
  const {cornerRadius, logoScale} = SHAPES[shape];
  return `<svg viewBox="0 0 72 72" style="position: fixed; inset: 0">
    <linearGradient id="fill" x2="1" y2="1">
      <stop stop-color="${palette.lavender.DEFAULT}" />
      <stop stop-color="${palette.purple}" offset="1" />
    </linearGradient>
    <rect width="72" height="72" rx="${cornerRadius}" fill="url(#fill)" />
    <path d="${LOGO_PATH}" fill="${palette.white}" fill-rule="evenodd"
      transform="scale(${logoScale})" transform-origin="36 36" />
  </svg>`;
}
