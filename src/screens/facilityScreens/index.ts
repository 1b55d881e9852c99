export {BookingListScreen as BookingList} from './BookingListScreen';
export {BookingScreen as Booking} from './BookingScreen';
export {FacilityFormScreen as FacilityForm} from './FacilityFormScreen';
export {FacilityListScreen as FacilityList} from './FacilityListScreen';
export {FacilityScreen as Facility} from './FacilityScreen';
