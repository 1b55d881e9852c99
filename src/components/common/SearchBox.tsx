import {View} from 'react-native';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Input} from './Input';

interface Props {
  /** What can be searched for: "Unit, name or number". */
  hint: string;
  value: string;
  onChange(text: string): void;
}

export function SearchBox({hint, value, onChange}: Props) {
  return (
    <View className="min-h-12 flex-1 flex-row items-center rounded-input border border-edge bg-white pl-3">
      <Icon name="magnify" size={18} tone="muted" />
      <Input
        role="searchbox"
        aria-label="Search"
        placeholder={hint}
        value={value}
        onChangeText={onChange}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="pl-2"
      />
      {value !== '' && (
        <IconButton
          icon="close"
          tone="muted"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
