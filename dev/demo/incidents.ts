import {incidentStatuses, routes} from '@hallkeep/contract';
import type {IncidentStatus} from '@hallkeep/contract';
import type {DemoOffice} from './DemoOffice';
import {uploadPicture} from './uploadPicture';

interface DemoIncident {
  dayOffset: number;
  title: string;
  description: string;
  status: IncidentStatus;
  /** An index into `office.people`. Without it, the incident is in a common area. */
  personIndex?: number;
  comment?: string;
}

const demoIncidents: DemoIncident[] = [
  {
    dayOffset: -24,
    title: 'Intercom does not ring',
    description: 'Visitors press the button and nothing happens upstairs.',
    status: 'closed',
    personIndex: 0,
    comment: 'The handset cable was loose and has been replaced.',
  },
  {
    dayOffset: -5,
    title: 'Corridor light out on level 4',
    description: 'The two lamps nearest the stairs in block A are dark.',
    status: 'resolved',
  },
  {
    dayOffset: -3,
    title: 'Lift B stops between floors',
    description: 'It paused twice this morning between levels 2 and 3.',
    status: 'in_progress',
    comment: 'The lift company has ordered a new door sensor.',
  },
  {
    dayOffset: -2,
    title: 'Damp patch on the bathroom ceiling',
    description: 'It has grown to the size of a plate since the weekend.',
    status: 'assigned',
    personIndex: 4,
  },
  {
    dayOffset: -1,
    title: 'Drilling after ten at night',
    description: 'It comes from the floor above, three nights in a row.',
    status: 'open',
    personIndex: 9,
  },
];

async function seedIncident(
  {call, people, travelTo}: DemoOffice,
  demo: DemoIncident,
) {
  const {title, description, comment, personIndex} = demo;
  const personId = personIndex === undefined ? null : people[personIndex]?.id;
  travelTo(demo.dayOffset, '09:20');
  const {id} = await call('staff', routes.reportIncident, {
    body: {title, description, personId},
  });
  const stepCount = incidentStatuses.indexOf(demo.status);
  if (comment) {
    await call('staff', routes.addIncidentComment, {
      id,
      body: {text: comment, visibleToResident: Boolean(personId)},
    });
  }
  for (const status of incidentStatuses.slice(1, stepCount + 1)) {
    await call('staff', routes.changeIncidentStatus, {id, body: {status}});
  }
}

export async function seedIncidents(office: DemoOffice) {
  for (const demo of demoIncidents) {
    await seedIncident(office, demo);
  }

  office.travelTo(0, '07:45');
  const photoUrl = await uploadPicture(office, 'leaking-pipe.png', 'member');
  await office.call('member', routes.reportIncident, {
    body: {
      title: 'Pipe leaking in the car park',
      description:
        'Water drips from the red pipe above bay 12, and the floor is slippery.',
      photoUrls: [photoUrl],
      location: {lat: 38.9072, lng: -77.0369},
      unitId: null,
    },
  });
}
