export {ActivityListScreen as ActivityList} from './ActivityListScreen';
export {PersonActivityListScreen as PersonActivityList} from './PersonActivityListScreen';
export {RegistrationListScreen as RegistrationList} from './RegistrationListScreen';
