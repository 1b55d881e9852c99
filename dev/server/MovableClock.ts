import {milliseconds} from 'date-fns/milliseconds';
import type {Duration} from 'date-fns';
import type {Instant} from '@hallkeep/contract';
import type {Clock} from '../../server/src/platform/scopes';

/** Shows the real time until it is set, and then stands still. */
export class MovableClock implements Clock {
  private stoppedAt?: Instant;

  now = () => new Date(this.stoppedAt ?? Date.now());

  set(instant: Instant) {
    this.stoppedAt = instant;
  }

  advance(duration: Duration) {
    this.set(this.now().getTime() + milliseconds(duration));
  }

  release() {
    this.stoppedAt = undefined;
  }
}
