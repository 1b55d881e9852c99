import {Pressable} from 'react-native';
import type {PressableProps} from 'react-native';

/** Anything that can be tapped: it dims while pressed, and when disabled. */
export function Touchable({className = '', ...props}: PressableProps) {
  const opacity = props.disabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${opacity} ${className}`}
      {...props}
    />
  );
}
