import {routes} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {SheetButton} from '../common';
import type {ButtonProps} from '../common';
import {TextField} from '../fields';
import {FormSheet} from '../pages';

interface Props extends Pick<ButtonProps, 'look' | 'pill'> {
  invoiceId: string;
}

export function FollowUpButton({invoiceId, ...button}: Props) {
  const createFollowUp = useWrite(routes.createFollowUp, {keyByContent: true});
  return (
    <SheetButton {...button} label="Add note">
      {close => (
        <FormSheet
          title="Add follow-up note"
          submitLabel="Save note"
          schema={routes.createFollowUp.body}
          onSubmit={body => createFollowUp({id: invoiceId, body})}
          done="Note saved"
          onClose={close}>
          <TextField
            autoFocus
            multiline
            name="note"
            label="Note"
            hint="Only the office sees this."
          />
        </FormSheet>
      )}
    </SheetButton>
  );
}
