export {DocumentFieldsScreen as DocumentFields} from './DocumentFieldsScreen';
export {DocumentListScreen as DocumentList} from './DocumentListScreen';
export {DocumentPreviewScreen as DocumentPreview} from './DocumentPreviewScreen';
export {DocumentScreen as Document} from './DocumentScreen';
export {DocumentTitleScreen as DocumentTitle} from './DocumentTitleScreen';
export {DocumentTrailScreen as DocumentTrail} from './DocumentTrailScreen';
export {NewDocumentScreen as NewDocument} from './NewDocumentScreen';
export {SignatureRequestScreen as SignatureRequest} from './SignatureRequestScreen';
