// The entry point of the PDF worker thread. Call its exports through `runPdfTask`.
export {generateSealKey} from './generateSealKey';
export {inspectPdf} from './inspectPdf';
export {renderPdf} from './renderContent';
export {sealPdf} from './sealPdf';
export {canStampSignature} from './stampSignatures';
