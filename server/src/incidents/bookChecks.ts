import {compareNumberSeries} from '../books/BookCheck';
import type {BookCheck} from '../books/BookCheck';
import {INCIDENT_SERIES} from './reportIncident';

export const incidentBookChecks: BookCheck[] = [
  {
    name: 'incident_numbers',
    title: 'Incident numbers',
    modules: ['property'],
    ...compareNumberSeries({
      counterName: INCIDENT_SERIES,
      table: 'incidents',
      formatNumber: number => `#${number}`,
    }),
  },
];
