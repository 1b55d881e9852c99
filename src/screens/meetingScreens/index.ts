export {MeetingAttendanceScreen as MeetingAttendance} from './MeetingAttendanceScreen';
export {MeetingFormScreen as MeetingForm} from './MeetingFormScreen';
export {MeetingListScreen as MeetingList} from './MeetingListScreen';
export {MeetingScreen as Meeting} from './MeetingScreen';
export {MinutesFormScreen as MinutesForm} from './MinutesFormScreen';
