import {useState} from 'react';
import type {ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {Icon, IconButton, Text, Touchable} from '../common';
import type {IconName} from '../common';
import {FieldBox} from './FieldBox';
import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './FieldFrame';

export interface PickedFieldProps extends FieldProps {
  /** Lets the value be taken away again. */
  optional?: boolean;
  placeholder?: string;
}

interface Props extends Omit<PickedFieldProps, 'name'> {
  text?: string | null;
  icon: IconName;
  error?: string;
  onClear(): void;
  /** The picker, while it is open. */
  children(close: () => void): ReactNode;
}

/** The look of any field whose value comes from a picker. */
export function PickedField(props: Props) {
  const {label, hint, error, text, placeholder = 'Choose', optional} = props;
  const [isOpen, setOpen] = useState(false);
  const canClear = optional && !!text;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldBox error={error}>
        <Touchable
          aria-label={`${label}: ${text || placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}
          className="min-h-11 flex-1 flex-row items-center gap-2 px-3 py-2.5">
          <Text tone={text ? 'ink' : 'muted'} className="flex-1">
            {text || placeholder}
          </Text>
          {!canClear && <Icon name={props.icon} size={20} tone="muted" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close"
            tone="muted"
            label={`Clear ${label}`}
            onPress={props.onClear}
          />
        )}
      </FieldBox>
      {isOpen && props.children(() => setOpen(false))}
    </FieldFrame>
  );
}
