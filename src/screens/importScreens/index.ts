export {BankLineListScreen as BankLineList} from './BankLineListScreen';
export {ImportListScreen as ImportList} from './ImportListScreen';
export {ImportProblemListScreen as ImportProblemList} from './ImportProblemListScreen';
export {ImportScreen as Import} from './ImportScreen';
export {NewImportScreen as NewImport} from './NewImportScreen';
