import {AnnotationFlags, PdfNumber} from '@libpdf/core';
import type {PDF, PDFPage} from '@libpdf/core';
import {getViewport} from './getViewport';
import type {Box} from './PageCanvas';

const READ_ONLY_FLAG = 1;

/** Flattening would also lock a form, but it drops fields that have no stored appearance. */
export function lockForm(pdf: PDF) {
  const form = pdf.getForm();
  // Empty signature fields would make a completed document look unsigned.
  form?.getSignatureFields().forEach(field => form.removeField(field));
  for (const field of form?.getFields() ?? []) {
    if (!field.isReadOnly()) {
      field.getDict().set('Ff', PdfNumber.of(field.flags + READ_ONLY_FLAG));
    }
  }
}

function toUserSpace(page: PDFPage, {x, y, width, height}: Box) {
  const {matrix, height: pageHeight} = getViewport(page);
  const start = matrix.transformPoint(x, pageHeight - y);
  const end = matrix.transformPoint(x + width, pageHeight - y - height);
  return {
    left: Math.min(start.x, end.x),
    right: Math.max(start.x, end.x),
    bottom: Math.min(start.y, end.y),
    top: Math.max(start.y, end.y),
  };
}

/** Form fields are painted above page content, so an empty one could cover a signature. */
export function hideEmptyTextFields(pdf: PDF, page: PDFPage, box: Box) {
  const area = toUserSpace(page, box);
  const pageAnnotations =
    page.dict.getArray('Annots', ref => pdf.getObject(ref))?.toArray() ?? [];
  const emptyWidgets = (pdf.getForm()?.getTextFields() ?? [])
    .filter(field => !field.getValue())
    .flatMap(field => field.getWidgets())
    .filter(widget => pageAnnotations.includes(widget.ref ?? widget.dict));
  for (const widget of emptyWidgets) {
    const [left, bottom, right, top] = widget.rect;
    const overlapsX = left < area.right && right > area.left;
    const overlapsY = bottom < area.top && top > area.bottom;
    if (overlapsX && overlapsY) {
      widget.dict.set('F', PdfNumber.of(AnnotationFlags.Hidden));
    }
  }
}
