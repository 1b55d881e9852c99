export {ThreadListScreen as ThreadList} from './ThreadListScreen';
export {ThreadScreen as Thread} from './ThreadScreen';
