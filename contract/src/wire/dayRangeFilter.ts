import {field} from './fields';
import {filter} from './lists';

/** Optional, inclusive bounds that must be in order. */
export const dayRangeFilter = field.shape({
  from: filter.day,
  to: filter.day.test(
    'afterFrom',
    'The end cannot be before the start.',
    (to, {parent}) =>
      !to || typeof parent.from !== 'string' || parent.from <= to,
  ),
});
