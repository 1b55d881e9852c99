export {ConfirmDeletionScreen as ConfirmDeletion} from './ConfirmDeletionScreen';
export {DeleteAccountScreen as DeleteAccount} from './DeleteAccountScreen';
export {SessionListScreen as SessionList} from './SessionListScreen';
