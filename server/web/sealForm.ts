import type {routes} from '@hallkeep/contract';
import {getElement} from './dom';
import {postJson} from './postJson';
import {showResult} from './showResult';

async function confirmSeal(code: string) {
  const result = getElement('#seal-result');
  showResult(result, 'Checking the seal…', '');
  const {reply, error} = await postJson<typeof routes.confirmSeal>(
    `${location.pathname}/seal`,
    {code},
  );
  if (error) {
    showResult(result, error.message, 'warning');
  } else if (reply?.match) {
    const time = new Date(reply.match.sealedAt).toLocaleString('en-GB', {
      dateStyle: 'long',
      timeStyle: 'short',
    });
    showResult(
      result,
      `This seal is genuine. It was made on ${time} and is still in the history of ${reply.match.workspaceName}.`,
      'success',
    );
  } else {
    showResult(
      result,
      'This seal cannot be confirmed. If it is typed correctly, the history that it sealed has been changed or cut short. Keep your receipt and tell the office.',
      'failure',
    );
  }
  result.scrollIntoView({block: 'nearest'});
}

export function setUpSealForm() {
  const form = getElement<HTMLFormElement>('#seal-form');
  const input = getElement<HTMLInputElement>('input', form);
  form.addEventListener('submit', async event => {
    event.preventDefault();
    await confirmSeal(input.value);
  });

  const linkedCode = new URLSearchParams(location.search).get('seal');
  if (linkedCode) {
    input.value = linkedCode;
    form.requestSubmit();
  }
}
