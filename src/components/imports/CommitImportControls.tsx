import {useState} from 'react';
import {countOf, routes} from '@hallkeep/contract';
import type {Import} from '@hallkeep/contract';
import {failureOf} from '../../api/ApiError';
import {IMPORT_TIMEOUT_MS} from '../../constants/imports';
import {useWrite} from '../../store/queries';
import {ActionButton, Card, CheckRow, ProgressBar} from '../common';
import {useUpdateImport} from './useUpdateImport';

interface Props {
  fileImport: Import;
  label: string;
  /** Shown in the confirmation. */
  effect: string;
  done: string;
}

export function CommitImportControls({fileImport, label, effect, done}: Props) {
  const {id, version, status, counts, progress} = fileImport;
  const commitImport = useWrite(routes.commitImport, {keyByContent: true});
  const updateImport = useUpdateImport();
  const [isCommitting, setCommitting] = useState(false);
  // The consent lapses when a new preview changes the version.
  const [consentedVersion, setConsentedVersion] = useState<number>();
  const skipErrors = consentedVersion === version;
  const needsConsent = status === 'preview' && counts.error > 0;

  async function commit() {
    setCommitting(true);
    try {
      await commitImport({
        id,
        body: {version, skipErrors},
        timeoutMs: IMPORT_TIMEOUT_MS,
      });
    } catch (error) {
      // The workspace changed after the preview, which must now show the new problems.
      if (failureOf(error).fields?.skipErrors) {
        await updateImport(fileImport);
      }
      throw error;
    } finally {
      setCommitting(false);
    }
  }

  return (
    <>
      {needsConsent && (
        <Card className="">
          <CheckRow
            title={`Leave out ${countOf(counts.error, 'row with a problem', 'rows with problems')}`}
            checked={skipErrors}
            disabled={isCommitting}
            onToggle={() =>
              setConsentedVersion(skipErrors ? undefined : version)
            }
          />
        </Card>
      )}
      {isCommitting && <ProgressBar label="Importing" fraction={progress} />}
      <ActionButton
        label={label}
        disabled={needsConsent && !skipErrors}
        confirm={{title: `${label}?`, message: effect}}
        done={done}
        onPress={commit}
      />
    </>
  );
}
