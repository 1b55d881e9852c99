import {View} from 'react-native';
import type {SignatureField} from '@hallkeep/contract';
import {scaleField} from '../../utils/documents/fieldGeometry';
import {IconButton, Text} from '../common';

const SCALE_STEP = 1.2;
const MIN_WIDTH = 0.1;
const MAX_WIDTH = 0.8;

interface Props {
  selectedField?: SignatureField;
  onAdd(): void;
  onChange(field: SignatureField): void;
  onRemove(): void;
}

export function FieldToolbar({
  selectedField,
  onAdd,
  onChange,
  onRemove,
}: Props) {
  return (
    <View className="h-11 flex-row items-center">
      <Text
        size={14}
        tone="muted"
        numberOfLines={2}
        adjustsFontSizeToFit
        className="flex-1">
        {selectedField
          ? 'Drag to move it.'
          : 'Choose a signer, then tap the page where they sign.'}
      </Text>
      {selectedField ? (
        <>
          <IconButton
            icon="arrow-collapse"
            label="Make field smaller"
            disabled={selectedField.width < MIN_WIDTH}
            onPress={() => onChange(scaleField(selectedField, 1 / SCALE_STEP))}
          />
          <IconButton
            icon="arrow-expand"
            label="Make field larger"
            disabled={selectedField.width > MAX_WIDTH}
            onPress={() => onChange(scaleField(selectedField, SCALE_STEP))}
          />
          <IconButton
            icon="trash-can-outline"
            label="Remove field"
            tone="red"
            onPress={onRemove}
          />
        </>
      ) : (
        <IconButton
          icon="plus-box-outline"
          label="Add a field"
          tone="purple"
          onPress={onAdd}
        />
      )}
    </View>
  );
}
