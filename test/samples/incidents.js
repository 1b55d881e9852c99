const report = {title: 'Leak in the car park', description: 'Near bay 12.'};

async function createIncident({owner}, {personId}) {
  const {id} = await owner.post('/incidents', {...report, personId});
  return {id};
}

export const listIncidents = () => ({query: {unresolved: true, q: 'leak'}});

export const getIncident = createIncident;

export const reportIncident = (_, {personId, unitId}) => ({
  body: {...report, personId, unitId, location: {lat: 3.139, lng: 101.687}},
});

export const updateIncident = async (office, caller) => ({
  ...(await createIncident(office, caller)),
  body: {version: 1, assigneeId: office.owner.userId},
});

export const changeIncidentStatus = async (office, caller) => ({
  ...(await createIncident(office, caller)),
  body: {status: 'assigned'},
});

export const addIncidentComment = async (office, caller) => ({
  ...(await createIncident(office, caller)),
  body: {text: 'The plumber comes at two.'},
});

export const listIncidentAssignees = () => ({query: {q: 'user'}});
