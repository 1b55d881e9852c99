import {View} from 'react-native';
import {IconButton, Text} from '../common';

interface Props {
  page: number;
  pageCount: number;
  onChange(page: number): void;
}

export function PageControls({page, pageCount, onChange}: Props) {
  if (pageCount === 1) {
    return null;
  }
  const isFirst = page === 1;
  const isLast = page === pageCount;
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="page-first"
        label="First page"
        disabled={isFirst}
        onPress={() => onChange(1)}
      />
      <IconButton
        icon="chevron-left"
        label="Previous page"
        disabled={isFirst}
        onPress={() => onChange(page - 1)}
      />
      <Text size={14} weight="semibold" className="flex-1 text-center">
        Page {page} of {pageCount}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next page"
        disabled={isLast}
        onPress={() => onChange(page + 1)}
      />
      <IconButton
        icon="page-last"
        label="Last page"
        disabled={isLast}
        onPress={() => onChange(pageCount)}
      />
    </View>
  );
}
