import {parseSearchTerms, removeSeparators} from '@hallkeep/contract';
import type {VisitorSummary} from '@hallkeep/contract';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

const normalizeText = (text: string) =>
  removeSeparators(text)
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase();

export function searchVisitors(visitors: VisitorSummary[], search: string) {
  const terms = parseSearchTerms(search).map(normalizeText);
  return visitors.filter(({name, unitLabel, plate, passCode}) => {
    const fields = [name, unitLabel, plate ?? '', passCode].map(normalizeText);
    return terms.every(term => fields.some(field => field.includes(term)));
  });
}
