import {Children} from 'react';
import type {PropsWithChildren, ReactNode} from 'react';
import {View, useWindowDimensions} from 'react-native';
import type {Tone} from '../../constants/theme';
import {Card} from './Card';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {IconDisc} from './IconDisc';
import {StatusPill} from './StatusPill';
import type {Status} from './StatusPill';
import {Text} from './Text';
import {Touchable} from './Touchable';

const FIGURE_CHARACTER_WIDTH = 9;
const MIN_THREE_COLUMN_WIDTH = 340;
const MAX_UNBROKEN_DETAIL_LENGTH = 14;

interface Props extends PropsWithChildren {
  title: string;
  /** Joined by dots, leaving out what is empty. */
  details?: (string | false | null | undefined)[];
  icon?: IconName;
  tone?: Tone;
  /** Stands where the icon would: an avatar or a picture. */
  leading?: ReactNode;
  /** Money or a count, at the right. */
  figure?: string;
  status?: Status;
  /** A control of its own, at the right. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** Lines break between short details, not inside a date or a plate number. */
const joinDetails = (details: Props['details'] = []) =>
  details
    .flatMap(detail => detail || [])
    .map(detail =>
      detail.length > MAX_UNBROKEN_DETAIL_LENGTH
        ? detail
        : detail.replaceAll(' ', '\u00A0'),
    )
    .join('\u00A0· ');

/** The card of a list. Children, such as buttons, go beneath the row. */
export function RowCard(props: Props) {
  const {title, icon, figure, status, trailing, onPress, children} = props;
  const details = joinDetails(props.details);
  const {width, fontScale} = useWindowDimensions();
  // A figure wider than a third of the screen goes beneath the text.
  const isFigureWide =
    (figure?.length ?? 0) * FIGURE_CHARACTER_WIDTH * fontScale > width / 3;
  const hasRoomForIcon =
    !(figure || status) || width / fontScale >= MIN_THREE_COLUMN_WIDTH;
  const figureAndStatus = (
    <View
      className={
        isFigureWide
          ? 'mt-1 flex-row flex-wrap items-center justify-between gap-1'
          : 'items-end gap-1'
      }>
      {!!figure && <Text weight="figures">{figure}</Text>}
      {status && <StatusPill {...status} />}
    </View>
  );
  const Row = onPress ? Touchable : View;
  const row = (
    <Row
      {...(onPress && {onPress: () => onPress()})}
      className={`flex-row items-center gap-3 px-4 py-3.5 ${trailing ? 'flex-1' : ''}`}>
      {icon
        ? hasRoomForIcon && <IconDisc icon={icon} tone={props.tone} />
        : props.leading}
      <View className="flex-1">
        <Text weight="bold" numberOfLines={3}>
          {title}
        </Text>
        {!!details && (
          <Text size={14} tone="muted" numberOfLines={3}>
            {details}
          </Text>
        )}
        {isFigureWide && figureAndStatus}
      </View>
      {figure || status
        ? !isFigureWide && figureAndStatus
        : onPress && !trailing && <Icon name="chevron-right" />}
    </Row>
  );
  return (
    <Card className="">
      {trailing ? (
        <View className="flex-row items-center pr-2">
          {row}
          {trailing}
        </View>
      ) : (
        row
      )}
      {Children.toArray(children).length > 0 && (
        <View className="gap-3 px-4 pb-4">{children}</View>
      )}
    </Card>
  );
}
