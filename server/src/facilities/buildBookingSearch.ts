import {personMatches} from '../people/queries';
import {buildIdFilter} from '../platform/database/buildIdFilter';
import {always, selectIds} from '../platform/database/filters';
import {matches} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';
import {matchesUnit} from '../units/queries';

/** Matches bookings by resident, unit or facility. */
export const buildBookingSearch = async (
  scope: WorkspaceScope,
  search?: string,
) =>
  search
    ? buildIdFilter(scope, {
        personId: selectIds(scope, 'people', personMatches(search)),
        unitId: selectIds(scope, 'units', matchesUnit(search)),
        facilityId: selectIds(scope, 'facilities', matches(search, 'name')),
      })
    : always;
