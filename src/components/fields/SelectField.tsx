import {StyleSheet} from 'react-native';
import {Picker} from '@react-native-picker/picker';
import {palette} from '@hallkeep/contract';
import {liningFigures} from '../../constants/theme';
import {fonts} from '../../constants/tokens';
import {useFormField} from '../../utils/forms/useFormField';
import type {Option} from '../common';
import {FieldBox} from './FieldBox';
import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './FieldFrame';

const type = {
  ...liningFigures,
  fontFamily: fonts.regular,
  fontSize: 16,
  color: palette.ink,
};

const styles = StyleSheet.create({
  picker: {
    ...type,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    marginHorizontal: 8,
    backgroundColor: palette.well,
  },
  wheel: {...type, height: 120},
});

/** A short list in the platform's own picker. The form must start with one of its values. */
export function SelectField({
  name,
  options,
  ...frame
}: FieldProps & {options: readonly Option<string | number>[]}) {
  const {value, error, setValue} = useFormField<string | number>(name);
  return (
    <FieldFrame {...frame} error={error}>
      <FieldBox error={error}>
        <Picker
          accessibilityLabel={frame.label}
          selectedValue={value}
          onValueChange={(_, index) => setValue(options[index]?.value)}
          style={styles.picker}
          itemStyle={styles.wheel}>
          {options.map(option => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </FieldBox>
    </FieldFrame>
  );
}
