/* Colours come from palette.css, which the server generates from the contract. */
@import '@fontsource/raleway/400.css';
@import '@fontsource/raleway/600.css';
@import '@fontsource/raleway/700.css';

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
:focus-visible,
.upload-well:focus-within {
  outline: 3px solid var(--purple);
  outline-offset: 2px;
}

body {
  margin: 0;
  background: var(--well);
  color: var(--ink);
  font:
    1rem/1.5 Raleway,
    sans-serif;
  font-variant-numeric: lining-nums;
  overflow-wrap: anywhere;
}
main {
  max-width: 56rem;
  margin: 0 auto;
  padding: 1rem;
}
h1,
h2,
p {
  margin: 0;
}
h1,
h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}
h2:focus-visible {
  outline: none;
}
button,
input,
textarea {
  font: inherit;
}
input {
  accent-color: var(--purple);
}

.brand {
  padding: 0.75rem 1rem;
  background: linear-gradient(to right, var(--violet), var(--purple));
  color: var(--white);
  font-size: 1.25rem;
  font-weight: 700;
  text-align: center;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
}
.card,
.page {
  background: var(--white);
  box-shadow: 0 2px 4px rgb(0 0 0 / 10%);
}
.card {
  padding: 1rem;
  border-radius: 12px;
}
.message {
  width: min(100%, 30rem);
  margin: 12vh auto 0;
  padding: 2rem 1.5rem;
  text-align: center;
}
.muted {
  color: var(--muted);
}
.error {
  color: var(--red);
  font-size: 0.875rem;
  font-weight: 600;
}

.notice {
  padding: 0.625rem 0.75rem;
  border-radius: 8px;
  background: var(--lavender-20);
  color: var(--purple);
  font-size: 0.875rem;
  font-weight: 600;
}
.notice.success {
  background: var(--green-fill);
  color: var(--green);
}
.notice.warning {
  background: var(--yellow-fill);
  color: var(--yellow);
}
.notice.failure {
  background: var(--red-fill);
  color: var(--red);
}

/* An empty live region stays in the accessibility tree, so that its first text is announced. */
.visually-hidden,
.notice:empty,
.error:empty {
  position: absolute;
  width: 1px;
  height: 1px;
  padding: 0;
  overflow: hidden;
  clip-path: inset(50%);
}

.button {
  display: grid;
  place-items: center;
  min-height: 3rem;
  padding: 0.5rem 1rem;
  border: 0;
  border-radius: 10px;
  background: linear-gradient(to right, var(--violet), var(--purple));
  color: var(--white);
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:active,
.button:disabled {
  opacity: 0.6;
}
.button.outline,
.button.danger {
  border: 1px solid;
  background: var(--white);
  color: var(--purple);
}
.button.danger {
  color: var(--red);
}
.button.link {
  min-height: 2.75rem;
  background: none;
  color: var(--purple);
}

.field {
  display: grid;
  gap: 0.25rem;
  font-size: 0.875rem;
  font-weight: 600;
}
.field input,
.field textarea {
  width: 100%;
  padding: 0.75rem;
  border: 1px solid var(--edge);
  border-radius: 8px;
  background: var(--well);
  font-size: 1rem;
  font-weight: 400;
  resize: vertical;
}
.chips {
  display: flex;
  gap: 0.5rem;
}
.chips .link {
  margin-left: auto;
  padding-inline: 0.5rem;
}
.chip {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 2.75rem;
  padding: 0 0.875rem;
  border: 1px solid var(--edge);
  border-radius: 999px;
  font-weight: 600;
  cursor: pointer;
}
.chip input {
  margin: 0;
}
.chip:has(:checked) {
  border-color: var(--purple);
  background: var(--lavender-20);
  color: var(--purple);
}
.consent {
  display: flex;
  gap: 0.75rem;
  font-size: 0.875rem;
}
.consent input {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  margin: 0;
}

.upload-well,
.signature-area,
.field-marker {
  display: grid;
  place-content: center;
  overflow: hidden;
  border: 2px dashed var(--lavender);
  border-radius: 12px;
  background: var(--lavender-10);
  text-align: center;
}
.upload-well {
  min-height: 7rem;
  color: var(--purple);
  font-weight: 600;
  cursor: pointer;
}
.signature-area {
  width: 100%;
  height: 9rem;
  font: italic 1.75rem/1.2 sans-serif;
}

.page {
  position: relative;
}
.page canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}
.field-marker {
  position: absolute;
  padding: 0;
  border-color: var(--purple);
  border-radius: 6px;
  background: var(--lavender-30);
  color: var(--purple);
  font-size: 0.875rem;
  font-weight: 700;
  /* Text of the document stays readable through the marker. */
  mix-blend-mode: multiply;
}
button.field-marker {
  overflow: visible;
  cursor: pointer;
}
/* Extends the target to 44px without changing the field's drawn size. */
button.field-marker::after {
  content: '';
  position: absolute;
  inset: min(0px, 50% - 22px) 0;
}

.action-bar {
  position: sticky;
  bottom: 0;
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 0.75rem;
  margin: 0 -1rem -1rem;
  padding: 0.75rem 1rem;
  border-top: 1px solid var(--line);
  background: var(--white);
}

dialog {
  width: 32rem;
  max-width: 100%;
  margin-bottom: 0;
  padding: 1rem;
  border: 0;
  border-radius: 16px 16px 0 0;
  color: inherit;
}
dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

@media (min-width: 40rem) {
  dialog {
    margin: auto;
    padding: 1.5rem;
    border-radius: 16px;
  }
}
