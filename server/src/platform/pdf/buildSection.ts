import type {PdfBlock} from './types';

/** Returns no blocks when `text` is empty. */
export function buildSection(heading: string, text: string | null): PdfBlock[] {
  if (!text) {
    return [];
  }
  return [
    {type: 'heading', text: heading},
    {type: 'paragraph', text},
  ];
}
