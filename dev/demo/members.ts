import {routes} from '@hallkeep/contract';
import type {DemoOffice} from './DemoOffice';

const newMembers = [
  {name: 'Jonas Weber', email: 'jonasweber@example.com'},
  {name: 'Ruth Adeyemi', phone: '202 555 0171'},
];

const applicants = [
  {name: 'Clara Moreau', email: 'claramoreau@example.com'},
  {name: 'Imran Qureshi', email: 'imranqureshi@example.com'},
  {name: 'Sofia Lindqvist', email: 'sofialindqvist@example.com'},
];

/** Recent arrivals, one departure, and applicants who wait for approval. */
export async function seedMemberChanges({call, travelTo, people}: DemoOffice) {
  travelTo(-4);
  for (const body of newMembers) {
    await call('committee', routes.createPerson, {body});
  }
  const {id, version} = await call('committee', routes.getPerson, {
    id: people.at(-1)!.id,
  });
  await call('committee', routes.updatePerson, {
    id,
    body: {version, status: 'left'},
  });

  travelTo(-1);
  for (const applicant of applicants) {
    await call('staff', routes.createPerson, {
      body: {...applicant, inviteAs: 'member'},
    });
  }
}
