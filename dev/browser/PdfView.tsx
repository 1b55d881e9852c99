import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {PDFDocumentProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import type {AuthorizedSource, PdfViewProps} from '../../src/device/Device';

const CANVAS_WIDTH = 1200;

async function startLoading({uri, headers}: AuthorizedSource) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  return pdfjs.getDocument({url: uri, httpHeaders: headers});
}

async function renderToCanvas(pdf: PDFDocumentProxy, pageNumber: number) {
  const page = await pdf.getPage(pageNumber);
  const scale = CANVAS_WIDTH / page.getViewport({scale: 1}).width;
  const viewport = page.getViewport({scale});
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.className = 'w-full';
  await page.render({canvas, viewport}).promise;
  return canvas;
}

function renderPages(pdf: PDFDocumentProxy, onlyPage?: number) {
  const pageNumbers = onlyPage
    ? [onlyPage]
    : Array.from({length: pdf.numPages}, (_, index) => index + 1);
  return Promise.all(pageNumbers.map(page => renderToCanvas(pdf, page)));
}

/** Stands in for react-native-pdf, with pdf.js. */
export function PdfView({source, page, onError}: PdfViewProps) {
  const container = useRef<HTMLDivElement>(null);
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const reportFailure = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    const loading = startLoading(source);
    loading
      .then(task => task.promise)
      .then(setPdf, () => isCurrent && reportFailure());
    return () => {
      isCurrent = false;
      loading.then(task => task.destroy());
    };
  }, [source]);

  useEffect(() => {
    let isCurrent = true;
    if (pdf) {
      renderPages(pdf, page).then(
        canvases =>
          isCurrent && container.current?.replaceChildren(...canvases),
        () => isCurrent && reportFailure(),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [pdf, page]);

  return (
    <div
      ref={container}
      role="document"
      className={`absolute inset-0 grid content-start gap-2 ${page ? 'overflow-hidden' : 'overflow-y-auto'}`}
    />
  );
}
