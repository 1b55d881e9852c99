export {ApprovalScreen as Approval} from './ApprovalScreen';
export {EngagedPersonListScreen as EngagedPersonList} from './EngagedPersonListScreen';
export {PersonFormScreen as PersonForm} from './PersonFormScreen';
export {PersonListScreen as PersonList} from './PersonListScreen';
export {PersonScreen as Person} from './PersonScreen';
