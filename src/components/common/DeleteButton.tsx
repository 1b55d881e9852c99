import {useStack} from '../../navigator/navigation';
import {ActionButton} from './ActionButton';
import type {ActionOptions} from './useAction';

interface Props extends Pick<ActionOptions, 'label' | 'confirm' | 'done'> {
  onDelete(): Promise<unknown>;
}

/** Deletes the screen's record, then leaves the screen. */
export function DeleteButton({onDelete, ...action}: Props) {
  const stack = useStack();

  async function deleteAndLeave() {
    await onDelete();
    // The user may have navigated during the request.
    if (stack.isFocused()) {
      stack.goBack();
    }
  }

  return <ActionButton {...action} look="danger" onPress={deleteAndLeave} />;
}
