import {IconButton} from './IconButton';
import type {IconButtonProps} from './IconButton';
import {useAction} from './useAction';
import type {ActionOptions} from './useAction';

export function ActionIconButton(
  props: Omit<IconButtonProps, 'onPress'> & ActionOptions,
) {
  const {controlProps, confirmSheet} = useAction(props);
  return (
    <>
      <IconButton {...props} {...controlProps} />
      {confirmSheet}
    </>
  );
}
