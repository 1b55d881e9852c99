import {routes} from '@hallkeep/contract';
import type {DemoOffice} from './DemoOffice';

const PEOPLE = 40;
const GIVEN =
  'Mira Omar Sam Yuki Elena Tomás Aisha Noah Wei Freya Ravi Zoë Kofi Ben Chloé Dev Farah Gita Hugo Ines Jamal Kate Luca Maya Nils Olivia Paulo Quinn Rosa Stefan Tara Uma Victor Wren Xavier Yara Zain Anton Bianca Carlos Dana'.split(
    ' ',
  );
const FAMILY =
  'Tan Haddad Okafor Sato Rossi Silva Rahman Klein Chen Larsen Menon Novak Duarte Walsh Ito Mensah Kowalski Reyes Singh Dubois Park Hughes Aziz'.split(
    ' ',
  );

export const demoName = (index: number) =>
  `${GIVEN[index % GIVEN.length]} ${FAMILY[index % FAMILY.length]}`;

export async function seedUnits({call, units, people}: DemoOffice) {
  for (const block of ['A', 'B']) {
    for (const floor of [1, 2, 3, 4, 9, 10]) {
      for (const [door, areaSqm] of [82.5, 104, 118].entries()) {
        const label = `${block}-${floor}-0${door + 1}`;
        units.push(
          await call('manager', routes.createUnit, {body: {label, areaSqm}}),
        );
      }
    }
  }
  for (const [index, {id: personId}] of people.entries()) {
    await call('manager', routes.moveIn, {
      body: {personId, unitId: units[index]!.id, relation: 'owner'},
    });
  }
}

export async function seedPeople({call, day, units, people}: DemoOffice) {
  // The last two units stay vacant, and the first few also get a tenant.
  const homes = units.slice(people.length, -2);
  for (let index = 0; index < PEOPLE; index++) {
    const name = demoName(index);
    const address = name.normalize('NFD').replace(/\W/g, '').toLowerCase();
    const body = {
      name,
      email: index % 7 === 3 ? null : `${address}@example.com`,
      phone: `202 555 01${String(index).padStart(2, '0')}`,
      joinedAt: day(-130 - index * 17),
      unitId: homes[index % homes.length]?.id,
      relation: index < homes.length ? ('owner' as const) : ('tenant' as const),
    };
    people.push(await call('manager', routes.createPerson, {body}));
  }
}
