import {CheckRow} from './CheckRow';
import type {CheckRowProps} from './CheckRow';
import {useAction} from './useAction';

interface Props extends CheckRowProps {
  onToggle(): Promise<unknown>;
}

/** A checkbox row that saves each toggle on the server. */
export function ActionCheckRow(props: Props) {
  const {disabled, onPress} = useAction({
    label: props.title,
    onPress: props.onToggle,
    disabled: props.disabled,
  }).controlProps;
  return <CheckRow {...props} disabled={disabled} onToggle={onPress} />;
}
