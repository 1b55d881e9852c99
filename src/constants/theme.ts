import type {TextStyle} from 'react-native';
import {palette} from '@hallkeep/contract';

export const gradients = {
  decoration: [palette.lavender.DEFAULT, palette.purple],
  underText: [palette.violet, palette.purple],
};

export const tileGradients = {
  green: ['#34D399', '#059669'],
  yellow: ['#FDE68A', '#F59E0B'],
  purple: ['#C084FC', '#9333EA'],
  blue: ['#93C5FD', '#3B82F6'],
  red: ['#FCA5A5', '#EF4444'],
  orange: ['#FDBA74', '#F97316'],
};

export const discGradients = {
  blue: ['#CCE7FF', '#E6F2FF'],
  green: ['#D1F7E3', '#E0FFF1'],
  purple: ['#F3E6FF', '#EDE6FF'],
  red: ['#FFE6E6', '#FFEBEB'],
};

/** A colour for text and icons, and the fill that it stays readable on. */
// prettier-ignore
export const tones = {
  ink:    {color: palette.ink,            text: 'text-ink',    fill: 'bg-well'},
  muted:  {color: palette.muted,          text: 'text-muted',  fill: 'bg-well'},
  white:  {color: palette.white,          text: 'text-white',  fill: 'bg-purple'},
  purple: {color: palette.purple,         text: 'text-purple', fill: 'bg-lavender-20'},
  blue:   {color: palette.blue.DEFAULT,   text: 'text-blue',   fill: 'bg-blue-fill'},
  green:  {color: palette.green.DEFAULT,  text: 'text-green',  fill: 'bg-green-fill'},
  red:    {color: palette.red.DEFAULT,    text: 'text-red',    fill: 'bg-red-fill'},
  yellow: {color: palette.yellow.DEFAULT, text: 'text-yellow', fill: 'bg-yellow-fill'},
};
export type Tone = keyof typeof tones;

// Raleway's own figures hang below the line. NativeWind drops these as classes.
export const liningFigures: TextStyle = {fontVariant: ['lining-nums']};
export const tabularFigures: TextStyle = {fontVariant: ['tabular-nums']};
