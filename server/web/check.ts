import type {routes} from '@hallkeep/contract';
import {getElement} from './dom';
import {postJson} from './postJson';
import {setUpSealForm} from './sealForm';
import {showResult} from './showResult';

const fileInput = getElement<HTMLInputElement>('#file');
const result = getElement('#result');

async function hashFile(file: File) {
  const hash = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
  return Array.from(new Uint8Array(hash), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

async function checkFile(file: File) {
  showResult(result, `Checking ${file.name}…`, '');
  const {reply, error} = await postJson<typeof routes.checkDocumentHash>(
    `${location.pathname}/document`,
    {hash: await hashFile(file)},
  );
  if (error) {
    showResult(result, error.message, 'warning');
  } else if (reply?.match) {
    const {workspaceName, completedAt, signerCount} = reply.match;
    const day = new Date(completedAt).toLocaleDateString('en-GB', {
      dateStyle: 'long',
    });
    const signers = signerCount === 1 ? 'one person' : `${signerCount} people`;
    showResult(
      result,
      `${file.name} is unaltered. It was sent by ${workspaceName}, signed by ${signers} and completed on ${day}.`,
      'success',
    );
  } else {
    showResult(
      result,
      `${file.name} does not match any document completed here. It was changed or saved again afterwards, or it comes from somewhere else.`,
      'failure',
    );
  }
}

fileInput.addEventListener('change', async () => {
  const file = fileInput.files?.[0];
  if (file) {
    await checkFile(file).catch(() =>
      showResult(result, `${file.name} could not be read.`, 'warning'),
    );
  }
  // Lets the same file be chosen again.
  fileInput.value = '';
});

setUpSealForm();
