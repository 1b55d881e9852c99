import type {CSSProperties} from 'react';
import type {GradientProps, GradientTextProps} from '../../src/device/Device';

const css = ({colors, diagonal}: GradientProps) =>
  `linear-gradient(${diagonal ? 135 : 90}deg, ${colors.join()})`;

export function Gradient(props: GradientProps) {
  const style = {
    position: 'absolute',
    inset: 0,
    zIndex: -1,
    background: css(props),
  } as const;
  return <div style={style} />;
}

export function GradientText({colors, children}: GradientTextProps) {
  const style = {'--gradient': css({colors})} as CSSProperties;
  return (
    <div className="gradient-text" style={style}>
      {children}
    </div>
  );
}
