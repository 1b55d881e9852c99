import {
  addFacility,
  buildFacilityBody,
  buildInterval,
} from '../support/facilities';

export const listFacilities = () => ({query: {q: 'court'}});

export async function getFacility(office) {
  const {id} = await addFacility(office);
  return {id};
}

export const createFacility = () => ({body: buildFacilityBody()});

export const updateFacility = async office => ({
  ...(await getFacility(office)),
  body: {version: 1, capacity: 2},
});

export const getAvailability = getFacility;

export const listClosures = getFacility;

export const createClosure = async office => ({
  ...(await getFacility(office)),
  body: {...buildInterval(office, '10:00-12:00'), reason: 'Resurfacing'},
});

export async function deleteClosure(office) {
  const {id, body} = await createClosure(office);
  const closure = await office.owner.post(`/facilities/${id}/closures`, body);
  return {id: closure.id};
}

export const listBookings = () => ({query: {upcoming: true, q: 'court'}});

export async function createBooking(office, {personId}) {
  const {id: facilityId} = await addFacility(office);
  return {
    body: {facilityId, personId, ...buildInterval(office, '10:00-11:00')},
  };
}

export async function getBooking(office, caller) {
  const {body} = await createBooking(office, caller);
  const {id} = await office.owner.post('/bookings', body);
  return {id};
}

export const rescheduleBooking = async (office, caller) => ({
  ...(await getBooking(office, caller)),
  body: {version: 1, ...buildInterval(office, '10:30-11:30')},
});

export const changeBookingStatus = async (office, caller) => ({
  ...(await getBooking(office, caller)),
  body: {status: 'cancelled'},
});
