import SignaturePad from 'signature_pad';
import type {ErrorReply, routes} from '@hallkeep/contract';
import {getElement} from './dom';
import {postJson} from './postJson';

const PAD_PIXEL_RATIO = 2;

/** Submits a dialog's form once at a time, and reloads the page to show the outcome. */
function handleSubmit(
  dialog: HTMLDialogElement,
  submit: () => Promise<{error?: ErrorReply}>,
) {
  const submitButton = getElement<HTMLButtonElement>('[type=submit]', dialog);
  const errorText = getElement('.error', dialog);
  getElement('[data-close]', dialog).onclick = () => dialog.close();
  dialog.addEventListener('submit', async event => {
    event.preventDefault();
    submitButton.disabled = true;
    errorText.textContent = '';
    const {error} = await submit();
    // `refused` means that the document's state changed, which the reloaded page explains.
    if (!error || error.code === 'refused') {
      location.reload();
      return;
    }
    errorText.textContent = error.message;
    submitButton.disabled = false;
  });
}

function createSignaturePad(canvas: HTMLCanvasElement) {
  const pad = new SignaturePad(canvas, {minWidth: 1, maxWidth: 3});
  new ResizeObserver(() => {
    canvas.width = canvas.offsetWidth * PAD_PIXEL_RATIO;
    canvas.height = canvas.offsetHeight * PAD_PIXEL_RATIO;
    canvas.getContext('2d')?.scale(PAD_PIXEL_RATIO, PAD_PIXEL_RATIO);
    pad.redraw();
  }).observe(canvas);
  return pad;
}

/** Returns the function that opens the dialog. */
export function setUpSignDialog() {
  const dialog = getElement<HTMLDialogElement>('#sign-dialog');
  const nameInput = getElement<HTMLInputElement>('#name');
  const drawOption = getElement<HTMLInputElement>('#mode-draw');
  const canvas = getElement<HTMLCanvasElement>('#pad');
  const clearButton = getElement('#clear-pad');
  const typedSignature = getElement('#typed-signature');
  const pad = createSignaturePad(canvas);

  function showSelectedMode() {
    canvas.hidden = !drawOption.checked;
    clearButton.hidden = !drawOption.checked;
    typedSignature.hidden = drawOption.checked;
    typedSignature.textContent = nameInput.value;
  }

  function openDialog() {
    showSelectedMode();
    dialog.showModal();
  }

  dialog.addEventListener('input', showSelectedMode);
  clearButton.onclick = () => pad.clear();
  getElement('#open-sign').onclick = openDialog;
  handleSubmit(dialog, async () => {
    if (drawOption.checked && pad.isEmpty()) {
      const message = 'Draw your signature in the box, or choose Type.';
      return {error: {code: 'invalid', message}};
    }
    return postJson<typeof routes.signDocument>(location.pathname, {
      name: nameInput.value,
      // The checkbox is `required`, so the form does not submit without it.
      consent: true,
      signaturePng: drawOption.checked ? pad.toDataURL().split(',')[1] : null,
    });
  });
  return openDialog;
}

export function setUpDeclineDialog() {
  const dialog = getElement<HTMLDialogElement>('#decline-dialog');
  getElement('#open-decline').onclick = () => dialog.showModal();
  handleSubmit(dialog, () =>
    postJson<typeof routes.declineDocument>(`${location.pathname}/decline`, {
      reason: getElement<HTMLTextAreaElement>('#reason').value,
    }),
  );
}
