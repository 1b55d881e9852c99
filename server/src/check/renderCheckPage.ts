import type {Scope} from '../platform/scopes';
import {html} from '../platform/web/html';
import {renderPublicPage} from '../platform/web/renderPublicPage';

const sealForm = html`<form id="seal-form" class="card stack">
  <h2>Confirm a seal</h2>
  <p class="muted">
    A receipt carries the seal that the office’s history had when it was
    printed. Learn whether that seal is still in place.
  </p>
  <label class="field">
    Seal
    <input
      placeholder="0000-0000-0000-0000-0000"
      autocomplete="off"
      autocapitalize="characters"
      spellcheck="false" />
  </label>
  <button class="button">Confirm seal</button>
  <p id="seal-result" class="notice" role="status"></p>
</form>`;

export const renderCheckPage = (scope: Scope) =>
  renderPublicPage(scope, {
    title: 'Check a PDF or a seal',
    script: 'check.js',
    content: html`<section class="card stack">
        <h1>Check a signed PDF</h1>
        <p class="muted">
          Learn whether a file is a document that was completed here, and has
          not changed since. The file stays on your device: only its SHA-256
          fingerprint is sent.
        </p>
        <label class="upload-well">
          Choose a PDF
          <input
            id="file"
            class="visually-hidden"
            type="file"
            accept="application/pdf,.pdf" />
        </label>
        <p id="result" class="notice" role="status"></p>
      </section>
      ${sealForm}`,
  });
