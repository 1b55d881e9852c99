import {reasonBody} from '@hallkeep/contract';
import {SheetButton, Text} from '../common';
import type {ButtonProps} from '../common';
import {TextField} from '../fields/TextField';
import {FormSheet} from './FormSheet';

interface Props extends Omit<ButtonProps, 'onPress'> {
  /** What will happen, and that it cannot be undone. */
  warning: string;
  done?: string;
  onSubmit(body: {reason: string}): Promise<unknown>;
}

/** A button for what needs a reason on record: a void, a reversal, a refund. */
export function ReasonButton({warning, done, onSubmit, ...button}: Props) {
  return (
    <SheetButton look="danger" {...button}>
      {close => (
        <FormSheet
          danger
          title={button.label}
          schema={reasonBody}
          onSubmit={onSubmit}
          done={done}
          onClose={close}>
          <Text tone="muted">{warning}</Text>
          <TextField name="reason" label="Reason" autoFocus />
        </FormSheet>
      )}
    </SheetButton>
  );
}
