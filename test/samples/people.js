export const listPeople = () => ({query: {q: 'a'}});

export const getPerson = (_, caller) => ({id: caller.personId});

export const createPerson = (_, {unitId}) => ({
  body: {name: 'Mira Tan', phone: '012-345 6789', unitId},
});

export async function updatePerson({owner}) {
  const {id, version} = await owner.post('/people', {name: 'Mira Tan'});
  return {id, body: {version, name: 'Mira Tan-Lee', email: 'mira@example.com'}};
}

export async function approvePeople({owner}) {
  const {id} = await owner.post('/people', {name: 'Omar', status: 'waiting'});
  return {body: {personIds: [id]}};
}
// An organisation's staff cannot approve, which members.test.js covers.
approvePeople.modules = ['business', 'property'];

export const listEngagedPeople = () => ({query: {from: '2025-05-01'}});
