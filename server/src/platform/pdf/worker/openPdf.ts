import {PDF, PdfDict} from '@libpdf/core';
import type {PdfRejection} from '../types';
import {lockForm} from './formFields';

const MAX_HEADER_OFFSET = 1024;
const END_MARKERS = ['trailer', 'startxref', '%%EOF'];
const INHERITED_PAGE_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];

export class PdfRejectedError extends Error {
  constructor(readonly rejection: PdfRejection) {
    super(`PDF rejected: ${rejection}`);
  }
}

// The parser would recover a truncated file silently, without its missing objects.
function isTruncated(bytes: Buffer) {
  const lastObjectEnd = bytes.lastIndexOf('endobj');
  return END_MARKERS.every(
    marker => bytes.lastIndexOf(marker) <= lastObjectEnd,
  );
}

function findRejection(pdf: PDF): PdfRejection | undefined {
  if (pdf.isEncrypted && !pdf.isAuthenticated) {
    return 'password_required';
  }
  if (!pdf.getPermissions().modify) {
    return 'changes_forbidden';
  }
  const signatureFields = pdf.getForm()?.getSignatureFields() ?? [];
  if (signatureFields.some(field => field.getSignatureDict())) {
    return 'already_signed';
  }
  return pdf.getPageCount() === 0 ? 'damaged' : undefined;
}

// `addPage` flattens the page tree, and drops what pages inherited from its inner nodes.
function copyInheritedAttributes(pdf: PDF, page: PdfDict) {
  const ancestors = new Set([page]);
  for (const node of ancestors) {
    for (const key of INHERITED_PAGE_KEYS) {
      const value = node.get(key);
      if (value && !page.has(key)) {
        page.set(key, value);
      }
    }
    const parent = node.get('Parent', ref => pdf.getObject(ref));
    if (parent instanceof PdfDict) {
      ancestors.add(parent);
    }
  }
}

/** Parses an uploaded file and prepares it for stamping, or throws `PdfRejectedError`. */
export async function openPdf(file: Uint8Array) {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  const headerOffset = bytes.subarray(0, MAX_HEADER_OFFSET).indexOf('%PDF-');
  if (headerOffset < 0) {
    throw new PdfRejectedError('not_pdf');
  }
  if (isTruncated(bytes)) {
    throw new PdfRejectedError('truncated');
  }
  // Byte offsets in the file count from its header.
  const pdf = await PDF.load(file.subarray(headerOffset)).catch(() => {
    // Encrypted object streams fail to parse before the password is reported.
    throw new PdfRejectedError(
      bytes.includes('/Encrypt') ? 'password_required' : 'damaged',
    );
  });
  const rejection = findRejection(pdf);
  if (rejection) {
    throw new PdfRejectedError(rejection);
  }
  pdf.removeProtection();
  pdf.getPages().forEach(page => copyInheritedAttributes(pdf, page.dict));
  lockForm(pdf);
  return pdf;
}
