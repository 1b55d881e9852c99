import {createTaskRunner} from '../workers/createTaskRunner';
import type * as tasks from './worker/tasks';

export const runPdfTask = createTaskRunner<typeof tasks>(
  'pdfWorker.js',
  'renderPdf',
);
