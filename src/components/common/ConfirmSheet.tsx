import {ScrollView} from 'react-native';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  danger?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet(props: Props) {
  const {title, message, confirmLabel, danger, onConfirm, onClose} = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3 p-4 pt-1">
        <Text tone="muted">{message}</Text>
        <Button
          label={confirmLabel}
          look={danger ? 'danger' : 'primary'}
          onPress={() => {
            onClose();
            // onConfirm may close a parent sheet, and iOS dismisses one modal at a time.
            requestAnimationFrame(() => onConfirm());
          }}
        />
        <Button label="Not now" look="link" onPress={onClose} />
      </ScrollView>
    </Sheet>
  );
}
