export {UnsentMailListScreen as UnsentMailList} from './UnsentMailListScreen';
