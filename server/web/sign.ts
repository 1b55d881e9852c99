import {getElement} from './dom';
import {createPageElements, renderVisiblePages} from './pdfViewer';
import type {ViewerData} from './pdfViewer';
import {setUpDeclineDialog, setUpSignDialog} from './responseDialogs';

const container = getElement('#pages');
const status = getElement('#viewer-status');
const viewerData = JSON.parse(container.dataset.viewer!) as ViewerData;

// The server includes the dialogs only when it is this signer's turn.
const isDue = document.querySelector('#sign-dialog') !== null;
const openSignDialog = isDue ? setUpSignDialog() : undefined;
if (isDue) {
  setUpDeclineDialog();
}

const pageElements = createPageElements(viewerData, openSignDialog);
container.append(...pageElements);

function showLoadError() {
  status.classList.add('failure');
  status.textContent =
    'The document could not be shown. Reload this page, or download the PDF to read it.';
}

try {
  await renderVisiblePages(viewerData.fileUrl, pageElements, showLoadError);
  status.textContent = '';
} catch {
  showLoadError();
}
