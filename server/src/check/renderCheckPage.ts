import type {Scope} from '../platform/scopes';
import {html} from '../platform/web/html';
import {renderPublicPage} from '../platform/web/renderPublicPage';

export const renderCheckPage = (scope: Scope) =>
  renderPublicPage(scope, {
    title: 'Check a signed PDF',
    script: 'check.js',
    content: html`<section class="card stack">
      <h1>Check a signed PDF</h1>
      <p class="muted">
        Learn whether a file is a document that was completed here, and has not
        changed since. The file stays on your device: only its SHA-256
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
    </section>`,
  });
