import {View} from 'react-native';
import {MAX_UNREAD_COUNT, routes} from '@hallkeep/contract';
import {useRead} from '../../store/queries';
import {Text} from '../common';

/** The unread count, positioned over the top right corner of a tab's icon. */
export function UnreadBadge() {
  const count = useRead(routes.countUnreadAlerts, {}).data?.count;
  if (!count) {
    return null;
  }
  const label = count < MAX_UNREAD_COUNT ? count : `${MAX_UNREAD_COUNT - 1}+`;
  return (
    <View
      role="img"
      aria-label={`${label} unread`}
      className="absolute left-1/2 top-2 ml-1 min-w-[18px] items-center rounded-full border border-white bg-red px-1">
      <Text size={12} weight="bold" tone="white" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}
