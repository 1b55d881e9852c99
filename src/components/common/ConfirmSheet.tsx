import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {Button} from './Button';
import {Sheet, runAfterSheetCloses} from './Sheet';
import {SheetContent} from './SheetContent';
import {Text} from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet(props: Props) {
  const {title, message, confirmLabel, danger, onConfirm, onClose} = props;
  // A sheet avoids only a keyboard that opens after it mounts.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetContent>
        <Text tone="muted">{message}</Text>
        <Button
          label={confirmLabel}
          look={danger ? 'danger' : 'primary'}
          onPress={() => {
            onClose();
            runAfterSheetCloses(onConfirm);
          }}
        />
        <Button
          label={props.cancelLabel ?? 'Not now'}
          look="link"
          onPress={onClose}
        />
      </SheetContent>
    </Sheet>
  );
}
