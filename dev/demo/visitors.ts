import {routes} from '@hallkeep/contract';
import type {VisitorStatus} from '@hallkeep/contract';
import type {DemoOffice} from './DemoOffice';
import {demoName} from './people';

const SERVICE_VISITORS = ['Parcel courier', 'Lift engineer', 'Piano tuner'];
const PLATE_PREFIXES = ['WXY', 'JKL', 'VBN', 'PRT'];

const expected: VisitorStatus[] = [];
const inside: VisitorStatus[] = ['approved'];
const left: VisitorStatus[] = ['approved', 'checked_out'];

/** The status changes of each visitor, by day offset from today. */
const visitsByDay = new Map<number, VisitorStatus[][]>([
  [-2, [left, left, ['cancelled'], left]],
  [-1, [left, ['rejected'], left, left]],
  [0, [expected, expected, expected, expected, inside, inside, left]],
  [1, [expected, expected, expected]],
]);

export const buildDemoVisitor = (index: number) => ({
  name:
    index % 4 === 1
      ? SERVICE_VISITORS[index % SERVICE_VISITORS.length]!
      : demoName(index + 60),
  plate:
    index % 3 === 1
      ? null
      : `${PLATE_PREFIXES[index % PLATE_PREFIXES.length]} ${209 + ((index * 731) % 9000)}`,
});

export async function seedVisitors({call, day, travelTo, units}: DemoOffice) {
  let index = 0;
  for (const [dayOffset, visits] of visitsByDay) {
    travelTo(Math.min(dayOffset, 0), '08:30');
    for (const statuses of visits) {
      const {id} = await call('staff', routes.createVisitor, {
        body: {
          ...buildDemoVisitor(index),
          unitId: units[(index * 5) % 20]!.id,
          expectedDate: day(dayOffset),
        },
      });
      for (const status of statuses) {
        await call('guard', routes.setVisitorStatus, {id, body: {status}});
      }
      index++;
    }
  }
}
