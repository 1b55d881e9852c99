import {useState} from 'react';
import {View} from 'react-native';
import type {GestureResponderEvent} from 'react-native';
import Svg, {Circle, Line, Polygon, Polyline} from 'react-native-svg';
import {palette} from '@hallkeep/contract';
import {compactNumber, ticksFor} from '../../utils/charts/axis';
import {Text} from './Text';

const HEIGHT = 132;
const MARGIN = 8;
const INSET = 20;
const LABEL_WIDTH = 56;

export interface ChartPoint {
  value: number;
  /** Under the axis: "Mon". */
  label: string;
  /** Shown on a tap: "12 May: $1,200.00". */
  description: string;
}

export function LineChart({points}: {points: ChartPoint[]}) {
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState(Infinity);
  const chosen = Math.min(tapped, points.length - 1);
  const ticks = ticksFor(points.map(({value}) => value));
  const [top = 1, bottom = 0] = [ticks[0], ticks.at(-1)];

  const step = (width - 2 * INSET) / Math.max(points.length - 1, 1);
  const x = (index: number) =>
    points.length > 1 ? INSET + index * step : width / 2;
  const y = (value: number) =>
    MARGIN + ((top - value) / (top - bottom)) * (HEIGHT - 2 * MARGIN);
  const line = points
    .map(({value}, index) => `${x(index)},${y(value)}`)
    .join(' ');
  const longest = Math.max(...points.map(({label}) => label.length));
  const labelEvery = Math.ceil((longest * 9) / step);

  const choose = ({nativeEvent}: GestureResponderEvent) =>
    setTapped(Math.max(Math.round((nativeEvent.locationX - INSET) / step), 0));

  return (
    <View className="gap-1">
      <Text size={14} tone="muted" aria-live="polite">
        {points[chosen]?.description}
      </Text>
      <View
        accessible
        role="img"
        aria-label={points.map(({description}) => description).join('; ')}
        className="flex-row gap-2">
        <View className="justify-between" style={{height: HEIGHT}}>
          {ticks.map(tick => (
            <Text key={tick} size={12} tone="muted" allowFontScaling={false}>
              {compactNumber(tick)}
            </Text>
          ))}
        </View>
        <View
          className="flex-1 pb-5"
          onLayout={event => setWidth(event.nativeEvent.layout.width || width)}>
          <Svg width={width} height={HEIGHT}>
            {ticks.map(tick => (
              <Line
                key={tick}
                x2={width}
                y1={y(tick)}
                y2={y(tick)}
                stroke={palette.line}
              />
            ))}
            <Polygon
              points={`${x(0)},${y(0)} ${line} ${x(points.length - 1)},${y(0)}`}
              fill={palette.lavender.DEFAULT}
              fillOpacity={0.2}
            />
            <Polyline
              points={line}
              fill="none"
              stroke={palette.purple}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            <Circle
              cx={x(chosen)}
              cy={y(points[chosen]?.value ?? 0)}
              r={5}
              fill={palette.purple}
              stroke={palette.white}
              strokeWidth={2}
            />
          </Svg>
          {points.map(
            ({label}, index) =>
              width > 0 &&
              (points.length - 1 - index) % labelEvery === 0 && (
                <View
                  key={index}
                  className="absolute bottom-0"
                  style={{
                    left: x(index) - LABEL_WIDTH / 2,
                    width: LABEL_WIDTH,
                  }}>
                  <Text
                    size={12}
                    tone="muted"
                    allowFontScaling={false}
                    className="text-center">
                    {label}
                  </Text>
                </View>
              ),
          )}
          <View
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderGrant={choose}
            onResponderMove={choose}
          />
        </View>
      </View>
    </View>
  );
}
