import {field, signerFields} from '@hallkeep/contract';
import type {DocumentSigner} from '@hallkeep/contract';
import type {SignerDetails} from '../../utils/documents/signerChanges';
import {TextField} from '../fields';
import {FormSheet} from '../pages';
import {SignerShortcuts} from './SignerShortcuts';

const signerSchema = field.shape(signerFields);

interface Props {
  signer?: DocumentSigner;
  onSubmit(details: SignerDetails): Promise<unknown>;
  onClose(): void;
}

export function SignerSheet({signer, onSubmit, onClose}: Props) {
  return (
    <FormSheet
      title={signer ? 'Edit signer' : 'New signer'}
      submitLabel="Save signer"
      schema={signerSchema}
      initial={signer}
      onSubmit={onSubmit}
      onClose={onClose}>
      <SignerShortcuts />
      <TextField
        name="email"
        label="E-mail"
        kind="email"
        hint="They sign from a mailed link, and need no account."
      />
      <TextField name="name" label="Name" kind="name" placeholder="Optional" />
    </FormSheet>
  );
}
