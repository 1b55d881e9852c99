import {useFormikContext} from 'formik';
import {personNouns} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useUser} from '../../store/hooks';
import {Button, ButtonRow, SheetButton} from '../common';
import {RecordSheet, personSource} from '../fields';

/** Fills the signer form from the signed-in user or from a person on record. */
export function SignerShortcuts() {
  const {setValues} = useFormikContext();
  const user = useUser();
  const noun = personNouns[useWorkspace().module];
  return (
    <ButtonRow>
      <Button
        pill
        look="outline"
        label="Me"
        onPress={() => setValues({email: user?.email, name: user?.displayName})}
      />
      <SheetButton pill look="outline" label={`A ${noun}`}>
        {close => (
          <RecordSheet
            {...personSource}
            title={`Choose a ${noun}`}
            onPick={({email, name}) => setValues({email, name})}
            onClose={close}
          />
        )}
      </SheetButton>
    </ButtonRow>
  );
}
