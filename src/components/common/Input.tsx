import {TextInput} from 'react-native';
import type {TextInputProps} from 'react-native';
import {palette} from '@hallkeep/contract';
import {liningFigures} from '../../constants/theme';

/** A bare text input in the app's type. Its frame draws the border and the focus. */
export function Input({className = '', ...props}: TextInputProps) {
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.hint}
      className={`min-w-0 flex-1 self-stretch p-3 font-regular text-[16px] text-ink web:outline-none ${className}`}
      style={liningFigures}
      {...props}
    />
  );
}
