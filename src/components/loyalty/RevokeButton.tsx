import {ActionIconButton} from '../common';

interface Props {
  /** The voucher's code or the badge's name. */
  name: string;
  personName: string;
  message: string;
  onRevoke(): Promise<unknown>;
}

export function RevokeButton({name, personName, message, onRevoke}: Props) {
  const label = `Take back ${name} from ${personName}`;
  return (
    <ActionIconButton
      icon="close-circle-outline"
      tone="muted"
      label={label}
      confirm={{
        title: `${label}?`,
        message,
        confirmLabel: 'Take back',
        danger: true,
      }}
      done="Taken back"
      onPress={onRevoke}
    />
  );
}
