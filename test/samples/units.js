import {unique} from '../support/unique';

export const listUnits = () => ({query: {q: 'a'}});

export const getUnit = (_, caller) => ({id: caller.unitId});

export const createUnit = () => ({body: {label: unique('A-'), areaSqm: 82.5}});

export async function updateUnit({owner}) {
  const {id, version} = await owner.post('/units', createUnit().body);
  return {id, body: {version, areaSqm: 90}};
}

export const listResidencies = (_, {unitId}) => ({query: {unitId}});

export async function moveIn({owner}, {unitId}) {
  const person = await owner.post('/people', {name: 'Omar Haddad'});
  return {body: {unitId, personId: person.id, relation: 'tenant'}};
}

export async function moveOut(office, caller) {
  const {body} = await moveIn(office, caller);
  const {id} = await office.owner.post('/residencies', body);
  return {id};
}

export const updateResidency = async (office, caller) => ({
  ...(await moveOut(office, caller)),
  body: {version: 1, relation: 'owner'},
});
