import {routes} from '@hallkeep/contract';
import type {OfficeTerm} from '@hallkeep/contract';
import type {OnProgress} from '../../device/Device';
import {useStack} from '../../navigator/navigation';
import {useDevice} from '../../providers/deviceContext';
import {useWrite} from '../../store/queries';
import {ActionButton, Card, Notice, Text, TransferButton} from '../common';

interface Props {
  meetingId: string;
  /** The terms whose holders sign the minutes. Undefined while they load. */
  signingTerms?: OfficeTerm[];
}

export function PrepareMinutesCard({meetingId: id, signingTerms}: Props) {
  const stack = useStack();
  const {pickFile} = useDevice();
  const renderMinutes = useWrite(routes.renderMinutes);
  const uploadMinutes = useWrite(routes.uploadMinutes, {keyByContent: true});
  const signerNames = new Set(signingTerms?.map(term => term.personName));
  const hasSigners = signerNames.size > 0;

  async function pickAndUpload(onProgress: OnProgress) {
    const file = await pickFile('pdf');
    if (file) {
      await uploadMinutes({id, file, onProgress});
    }
  }

  return (
    <Card>
      <Text size={14} tone="muted">
        Use the minutes written here, or upload your own PDF. Either way,
        attendance, resolutions and poll results are added, and you can read the
        file before it is sent.
      </Text>
      {signingTerms && (
        <Notice
          icon="draw-pen"
          tone={hasSigners ? 'purple' : 'yellow'}
          message={
            hasSigners
              ? `To be signed by ${[...signerNames].join(', ')}`
              : 'No office holder signs the minutes yet.'
          }
          action={{label: 'Change', onPress: () => stack.navigate('Committee')}}
        />
      )}
      <ActionButton
        label="Prepare for signing"
        disabled={!hasSigners}
        onPress={() => renderMinutes({id})}
      />
      <TransferButton
        look="outline"
        icon="upload"
        label="Upload a PDF"
        disabled={!hasSigners}
        onTransfer={pickAndUpload}
      />
    </Card>
  );
}
