import {
  GlobalWorkerOptions,
  getDocument,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type {PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type {SignatureField} from '@hallkeep/contract';
import {createElement, getElement} from './dom';

// Sharp on a desktop, and on a phone that is zoomed in.
const CANVAS_PIXEL_COUNT = 4_000_000;
const ASSETS_URL = new URL('.', import.meta.url).href;

GlobalWorkerOptions.workerSrc = `${ASSETS_URL}pdf.worker.js`;

export interface ViewerData {
  fileUrl: string;
  pageAspectRatios: number[];
  fields: SignatureField[];
}

function createFieldMarker(field: SignatureField, onClick?: () => void) {
  const marker = onClick
    ? createElement('button', {textContent: 'Sign here', onclick: onClick})
    : createElement('span', {textContent: 'Your signature'});
  marker.className = 'field-marker';
  marker.style.left = `${field.x * 100}%`;
  marker.style.top = `${field.y * 100}%`;
  marker.style.width = `${field.width * 100}%`;
  marker.style.height = `${field.height * 100}%`;
  return marker;
}

/** Creates an empty element of the right shape for each page, with the signer's fields. */
export const createPageElements = (
  {pageAspectRatios, fields}: ViewerData,
  onFieldClick?: () => void,
) =>
  pageAspectRatios.map((aspectRatio, index) => {
    const element = createElement('section', {className: 'page'});
    element.setAttribute(
      'aria-label',
      `Page ${index + 1} of ${pageAspectRatios.length}`,
    );
    element.style.aspectRatio = String(aspectRatio);
    element.append(
      createElement('p', {className: 'visually-hidden'}),
      ...fields
        .filter(({page}) => page === index + 1)
        .map(field => createFieldMarker(field, onFieldClick)),
    );
    return element;
  });

async function drawPage(page: PDFPageProxy, canvas: HTMLCanvasElement) {
  const {width, height} = page.getViewport({scale: 1});
  const scale = Math.sqrt(CANVAS_PIXEL_COUNT / (width * height));
  const viewport = page.getViewport({scale});
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({canvas, viewport}).promise;
}

async function readPageText(page: PDFPageProxy) {
  const {items} = await page.getTextContent();
  return items.map(item => ('str' in item ? item.str : '')).join(' ');
}

/** Keeps a canvas only for pages near the viewport, so that a long PDF fits a phone's memory. */
export async function renderVisiblePages(
  url: string,
  pageElements: Element[],
  onError: () => void,
) {
  const pdf = await getDocument({
    url,
    cMapUrl: ASSETS_URL,
    iccUrl: ASSETS_URL,
    standardFontDataUrl: ASSETS_URL,
    wasmUrl: ASSETS_URL,
    isEvalSupported: false,
  }).promise;

  async function renderPage(element: Element) {
    const canvas = createElement('canvas');
    element.prepend(canvas);
    const page = await pdf.getPage(pageElements.indexOf(element) + 1);
    await drawPage(page, canvas);
    // For screen readers. A page whose text cannot be extracted is still displayed.
    getElement('p', element).textContent = await readPageText(page).catch(
      () => '',
    );
  }

  const observer = new IntersectionObserver(
    entries => {
      for (const {target, isIntersecting} of entries) {
        target.querySelector('canvas')?.remove();
        if (isIntersecting) {
          renderPage(target).catch(onError);
        }
      }
    },
    {rootMargin: '100% 0px'},
  );
  pageElements.forEach(element => observer.observe(element));
}
