import {ConfirmSheet} from '../common';

export function DiscardSheet(props: {onConfirm(): void; onClose(): void}) {
  return (
    <ConfirmSheet
      danger
      title="Discard what you entered?"
      message="It has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
