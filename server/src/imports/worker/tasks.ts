// The entry point of the import worker thread. Call its exports through `runImportTask`.
export {matchCredits} from '../../bankStatements/matchCredits';
export {planImport} from './planImport';
