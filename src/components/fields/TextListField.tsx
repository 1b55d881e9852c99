import {View} from 'react-native';
import {useFormField} from '../../utils/forms/useFormField';
import {Button, IconButton, Text} from '../common';
import {TextField} from './TextField';

interface Props {
  name: string;
  /** The property of each item that holds its text. */
  itemKey: string;
  /** Numbered for each row: "Option" gives "Option 1". */
  itemLabel: string;
  addLabel: string;
  minCount?: number;
  maxCount: number;
  multiline?: boolean;
}

/** Edits an array of objects that each hold one text. */
export function TextListField(props: Props) {
  const {name, itemKey, itemLabel, addLabel, minCount = 0, maxCount} = props;
  const {value: items = [], error, setValue} = useFormField<object[]>(name);
  const removeItem = (removedIndex: number) =>
    setValue(items.filter((_, index) => index !== removedIndex));
  return (
    <>
      {items.map((_, index) => (
        <View key={index} className="flex-row items-start">
          <View className="flex-1">
            <TextField
              name={`${name}[${index}].${itemKey}`}
              label={`${itemLabel} ${index + 1}`}
              multiline={props.multiline}
            />
          </View>
          {items.length > minCount && (
            <View className="-mr-2 mt-7">
              <IconButton
                icon="close"
                tone="muted"
                label={`Remove ${itemLabel.toLowerCase()} ${index + 1}`}
                onPress={() => removeItem(index)}
              />
            </View>
          )}
        </View>
      ))}
      {!!error && (
        <Text role="alert" size={12} tone="red">
          {error}
        </Text>
      )}
      {items.length < maxCount && (
        <Button
          look="outline"
          icon="plus"
          label={addLabel}
          onPress={() => setValue([...items, {[itemKey]: ''}])}
        />
      )}
    </>
  );
}
