import type {DocumentSigner} from '@hallkeep/contract';
import {html} from '../platform/web/html';

// The heading takes the initial focus, so that a phone's keyboard does not cover the pad.
export const renderSigningForm = (signer: DocumentSigner) => html`
  <div class="action-bar">
    <button id="open-decline" class="button outline">Decline</button>
    <button id="open-sign" class="button">Sign</button>
  </div>

  <dialog id="sign-dialog" aria-labelledby="sign-title">
    <form class="stack">
      <h2 id="sign-title" tabindex="-1" autofocus>Your signature</h2>
      <label class="field">
        Full name
        <input
          id="name"
          value="${signer.name}"
          maxlength="120"
          autocomplete="name"
          required />
      </label>
      <div class="chips" role="radiogroup" aria-label="How to sign">
        <label class="chip"
          ><input id="mode-draw" type="radio" name="mode" checked />Draw</label
        >
        <label class="chip"><input type="radio" name="mode" />Type</label>
        <button id="clear-pad" type="button" class="button link">Clear</button>
      </div>
      <canvas
        id="pad"
        class="signature-area"
        role="img"
        aria-label="Draw your signature here"></canvas>
      <p id="typed-signature" class="signature-area" hidden></p>
      <label class="consent">
        <input type="checkbox" required />
        I have read this document and agree to sign it electronically. My name,
        e-mail address, IP address and signing time will be on its certificate.
      </label>
      <p class="error" role="alert"></p>
      <button type="submit" class="button">Sign document</button>
      <button type="button" class="button link" data-close>Keep reading</button>
    </form>
  </dialog>

  <dialog id="decline-dialog" aria-labelledby="decline-title">
    <form class="stack">
      <h2 id="decline-title">Decline to sign?</h2>
      <p class="muted">
        This cancels the document for everyone. Other signers are not sent your
        reason.
      </p>
      <label class="field">
        Reason
        <textarea id="reason" rows="3" maxlength="500" required></textarea>
      </label>
      <p class="error" role="alert"></p>
      <button type="submit" class="button danger">Decline document</button>
      <button type="button" class="button link" data-close>Keep reading</button>
    </form>
  </dialog>
`;
