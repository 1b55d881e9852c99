export {FeeMemberListScreen as FeeMemberList} from './FeeMemberListScreen';
export {FeeScheduleFormScreen as FeeScheduleForm} from './FeeScheduleFormScreen';
export {FeeScheduleListScreen as FeeScheduleList} from './FeeScheduleListScreen';
export {FeeScheduleScreen as FeeSchedule} from './FeeScheduleScreen';
