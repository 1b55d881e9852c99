import {instantAt, routes} from '@hallkeep/contract';
import type {BodyOf, Module, Post} from '@hallkeep/contract';
import type {DemoOffice} from './DemoOffice';
import {uploadPicture} from './uploadPicture';

/** Offsets are days from today. */
interface DemoPost extends BodyOf<typeof routes.createPost> {
  dayOffset: number;
  event?: {dayOffset: number; time: string};
  pictureName?: string;
  /** The slice of `office.people` to register. */
  registrants?: [start: number, end: number];
}

const demoPosts: Record<Module, DemoPost[]> = {
  property: [
    {
      dayOffset: -16,
      kind: 'wall',
      title: 'New bicycle racks in the basement',
      body: 'There are 24 more spaces beside the B lifts. Please move bicycles out of the stairwells by the end of the month.',
    },
    {
      dayOffset: -5,
      kind: 'event',
      title: 'Roof garden planting day',
      body: 'We have the soil and the seedlings. Bring gloves, a hat and the children.',
      event: {dayOffset: 9, time: '09:30'},
      venue: 'Block A roof',
      pictureName: 'garden.png',
    },
    {
      dayOffset: -2,
      kind: 'announcement',
      status: 'draft',
      title: 'Lift inspection',
      body: 'One lift in each block will be out of service for a morning.',
    },
    {
      dayOffset: -1,
      kind: 'announcement',
      title: 'Water shut-off',
      body: 'The roof tanks are being cleaned, so both blocks will have no water for about four hours.\n\nFill a few bottles the night before, and let the taps run for a minute afterwards.',
      event: {dayOffset: 3, time: '10:00'},
      mailAudience: 'everyone',
    },
  ],
  business: [
    {
      dayOffset: -11,
      kind: 'announcement',
      title: 'Open from seven on weekdays',
      body: 'You asked for coffee before the early train. From Monday the doors open an hour sooner.',
      mailAudience: 'everyone',
    },
    {
      dayOffset: -6,
      kind: 'wall',
      title: 'Cardamom buns are back',
      body: 'The first tray comes out at eight and rarely lasts until ten.',
    },
    {
      dayOffset: -2,
      kind: 'event',
      title: 'Latte art evening',
      body: 'Learn to pour a heart and a tulip with Priya. Milk and mistakes are on us.',
      event: {dayOffset: 8, time: '18:30'},
      venue: 'At the counter',
      pictureName: 'coffee.png',
    },
  ],
  org: [
    {
      dayOffset: -28,
      kind: 'event',
      title: 'Boathouse clean-up',
      body: 'Two hours of washing hulls and sorting riggers, then soup.',
      event: {dayOffset: -13, time: '10:00'},
      venue: 'Boathouse',
      registrants: [0, 10],
    },
    {
      dayOffset: -12,
      kind: 'wall',
      title: 'The new double has a name',
      body: 'Thank you for all your suggestions. Kingfisher is on rack four and can be booked from this weekend.',
    },
    {
      dayOffset: -9,
      kind: 'event',
      title: 'Sculling clinic',
      body: 'Ninety minutes in singles with video feedback from the head coach.',
      event: {dayOffset: 5, time: '08:00'},
      venue: 'Upper landing',
      capacity: 6,
      registrants: [2, 8],
    },
    {
      dayOffset: -6,
      kind: 'event',
      title: 'Annual dinner',
      body: 'Three courses, the season’s trophies and one short speech.',
      event: {dayOffset: 33, time: '19:00'},
      venue: 'Clubhouse',
      capacity: 60,
      registrants: [0, 15],
    },
    {
      dayOffset: -4,
      kind: 'announcement',
      title: 'No outings below the weir',
      body: 'The river is running high after the rain. Stay above the road bridge until the flag is green again.',
      mailAudience: 'everyone',
    },
    {
      dayOffset: -2,
      kind: 'event',
      title: 'Club regatta',
      body: 'Scratch fours over 500 metres, drawn on the morning. Every level is welcome.',
      event: {dayOffset: 19, time: '09:00'},
      venue: 'Town reach',
      capacity: 24,
      pictureName: 'regatta.png',
      registrants: [8, 19],
    },
  ],
};

/** Registers each person; for a past event, three in four also attend. */
async function seedRegistrations(
  {call, people}: DemoOffice,
  {id, eventAt}: Post,
  [start, end]: [number, number],
) {
  const isPast = eventAt !== null && Date.parse(eventAt) < Date.now();
  for (const [index, person] of people.slice(start, end).entries()) {
    const registration = await call('staff', routes.createRegistration, {
      id,
      body: {personId: person.id},
    });
    if (isPast && index % 4 !== 3) {
      await call('staff', routes.updateRegistration, {
        id,
        registrationId: registration.id,
        body: {version: registration.version, attended: true},
      });
    }
  }
}

export async function seedPosts(office: DemoOffice) {
  const {module, timeZone} = office.workspace;
  const toInstant = (dayOffset: number, time: string) =>
    instantAt(office.day(dayOffset), time, timeZone);

  for (const demoPost of demoPosts[module]) {
    const {dayOffset, event, pictureName, registrants, ...fields} = demoPost;
    office.travelTo(dayOffset);
    const post = await office.call('manager', routes.createPost, {
      body: {
        status: 'published',
        eventAt: event && toInstant(event.dayOffset, event.time),
        regDeadline:
          event && registrants && toInstant(event.dayOffset - 2, '18:00'),
        imageUrl: pictureName && (await uploadPicture(office, pictureName)),
        ...fields,
      },
    });
    if (registrants) {
      await seedRegistrations(office, post, registrants);
    }
  }
}
