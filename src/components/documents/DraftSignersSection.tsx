import {useState} from 'react';
import {
  MAX_SIGNERS,
  countOf,
  getSignerFields,
  routes,
  sortSigners,
} from '@hallkeep/contract';
import type {BodyOf, DocumentDetail, DocumentSigner} from '@hallkeep/contract';
import {useIsOffline} from '../../store/hooks';
import {useWrite} from '../../store/queries';
import {
  addSigner,
  editSigner,
  removeSigner,
  swapSigners,
} from '../../utils/documents/signerChanges';
import {useTask} from '../../utils/feedback/useTask';
import {
  ConfirmSheet,
  IconButton,
  RowCard,
  Section,
  SheetButton,
  Text,
} from '../common';
import {SignerSheet} from './SignerSheet';

type DraftChanges = Omit<BodyOf<typeof routes.updateDocument>, 'version'>;

interface Props {
  document: DocumentDetail;
  /** Awaited after each change, so that the next one starts from the new version. */
  refresh(): Promise<unknown>;
}

export function DraftSignersSection({document, refresh}: Props) {
  const update = useWrite(routes.updateDocument);
  const {run, isBusy} = useTask();
  const isDisabled = useIsOffline() || isBusy;
  const [signerToEdit, setSignerToEdit] = useState<DocumentSigner>();
  const [signerToRemove, setSignerToRemove] = useState<DocumentSigner>();
  const signers = sortSigners(document.signers);

  async function saveChanges(changes: DraftChanges) {
    const {id, version} = document;
    await update({id, body: {...changes, version}});
    await refresh();
  }

  const moveEarlier = (index: number) =>
    run(() =>
      saveChanges(swapSigners(document, signers[index]!, signers[index - 1]!)),
    );

  return (
    <Section title="Signers">
      {signers.length === 0 && (
        <Text size={14} tone="muted">
          Add each person in the order in which they should sign.
        </Text>
      )}
      {signers.map((signer, index) => (
        <RowCard
          key={signer.id}
          title={`${index + 1}.\u00A0${signer.displayName}`}
          details={[
            signer.name && signer.email,
            countOf(getSignerFields(document, signer).length, 'field'),
          ]}
          onPress={() => setSignerToEdit(signer)}
          trailing={
            <>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={`Move ${signer.displayName} earlier`}
                  disabled={isDisabled}
                  onPress={() => moveEarlier(index)}
                />
              )}
              <IconButton
                icon="close"
                label={`Remove ${signer.displayName}`}
                disabled={isDisabled}
                onPress={() => setSignerToRemove(signer)}
              />
            </>
          }
        />
      ))}
      {signers.length < MAX_SIGNERS && (
        <SheetButton
          label="Add a signer"
          icon="account-plus"
          look={signers.length === 0 ? 'primary' : 'outline'}>
          {close => (
            <SignerSheet
              onSubmit={details => saveChanges(addSigner(document, details))}
              onClose={close}
            />
          )}
        </SheetButton>
      )}
      {signerToEdit && (
        <SignerSheet
          signer={signerToEdit}
          onSubmit={details =>
            saveChanges(editSigner(document, signerToEdit, details))
          }
          onClose={() => setSignerToEdit(undefined)}
        />
      )}
      {signerToRemove && (
        <ConfirmSheet
          danger
          title={`Remove ${signerToRemove.displayName}?`}
          message="Their signature fields are removed too."
          confirmLabel="Remove signer"
          onConfirm={() =>
            run(() => saveChanges(removeSigner(document, signerToRemove)))
          }
          onClose={() => setSignerToRemove(undefined)}
        />
      )}
    </Section>
  );
}
