import {documentRecord} from '@hallkeep/contract';
import {example} from '../support/examples';

const params = {document: example(documentRecord, {fields: []})};

export const DocumentFields = {params};
export const DocumentPreview = {params};
export const DocumentTitle = {params};
