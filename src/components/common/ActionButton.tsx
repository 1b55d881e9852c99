import {Button} from './Button';
import type {ButtonProps} from './Button';
import {useAction} from './useAction';
import type {ActionOptions} from './useAction';

export function ActionButton(
  props: Omit<ButtonProps, 'onPress'> & ActionOptions,
) {
  const {confirm, look} = props;
  const {controlProps, confirmSheet} = useAction({
    ...props,
    confirm: confirm && {danger: look === 'danger', ...confirm},
  });
  return (
    <>
      <Button {...props} {...controlProps} />
      {confirmSheet}
    </>
  );
}
