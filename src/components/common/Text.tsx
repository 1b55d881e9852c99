import {Text as NativeText} from 'react-native';
import type {TextProps} from 'react-native';
import {liningFigures, tabularFigures, tones} from '../../constants/theme';
import type {Tone} from '../../constants/theme';

const sizes = {
  12: 'text-xs',
  14: 'text-sm',
  16: 'text-base',
  18: 'text-lg',
  20: 'text-xl',
  24: 'text-2xl',
  30: 'text-3xl',
};

const weights = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
  /** For columns of money. */
  figures: 'font-figures',
};

interface Props extends Omit<TextProps, 'style'> {
  size?: keyof typeof sizes;
  weight?: keyof typeof weights;
  tone?: Tone;
}

export function Text({
  size = 16,
  weight = 'regular',
  tone = 'ink',
  className = '',
  ...props
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${sizes[size]} ${weights[weight]} ${tones[tone].text} ${className}`}
      style={weight === 'figures' ? tabularFigures : liningFigures}
      {...props}
    />
  );
}
