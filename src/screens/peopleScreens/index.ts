export {PersonFormScreen as PersonForm} from './PersonFormScreen';
export {PersonListScreen as PersonList} from './PersonListScreen';
export {PersonScreen as Person} from './PersonScreen';
