// The entry point of the import worker thread. Call its exports through `runImportTask`.
export {listCitedInvoiceNumbers} from '../../bankStatements/invoiceNumbers';
export {matchCredits} from '../../bankStatements/matchCredits';
export {planImportInBatches} from './planImportInBatches';
