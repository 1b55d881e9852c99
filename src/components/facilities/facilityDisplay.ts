import {countOf} from '@hallkeep/contract';
import type {Facility} from '@hallkeep/contract';

export const formatOpeningHours = ({openFrom, openTo}: Facility) =>
  openFrom === openTo ? 'Open all day' : `${openFrom}–${openTo}`;

export const formatCapacity = ({capacity}: Facility) =>
  `${countOf(capacity, 'booking')} at a time`;
