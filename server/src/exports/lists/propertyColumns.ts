import type {ImportColumnKey} from '@hallkeep/contract';
import {column} from '../columns';
import {getImportHeader} from './ListColumns';
import type {ListColumns} from './ListColumns';

const getUnitHeader = (key: ImportColumnKey) => getImportHeader('units', key);

export const propertyColumns: ListColumns<
  'units' | 'visitors' | 'incidents' | 'facilities' | 'bookings'
> = {
  units: [
    column.text(getUnitHeader('unit'), 'label'),
    column.number(getUnitHeader('areaSqm'), 'areaSqm'),
    column.text(getUnitHeader('name'), 'name'),
    column.text(getUnitHeader('email'), 'email'),
    column.text(getUnitHeader('phone'), 'phone'),
    column.enum(getUnitHeader('relation'), 'relation'),
    column.day(getUnitHeader('startsOn'), 'startsOn'),
    column.flag(getUnitHeader('archived'), 'archived'),
  ],
  visitors: [
    column.day('Expected', 'expectedDate'),
    column.text('Visitor', 'name'),
    column.text('Unit', 'unitLabel'),
    column.text('Plate', 'plate'),
    column.flag('Walk-in', 'walkIn'),
    column.enum('Status', 'status'),
    column.instant('Decided', 'decidedAt'),
    column.text('Decided by', 'decidedByName'),
    column.instant('Checked out', 'checkedOutAt'),
    column.text('Checked out by', 'checkedOutByName'),
  ],
  incidents: [
    column.number('Incident', 'number'),
    column.instant('Reported', 'createdAt'),
    column.text('Title', 'title'),
    column.text('Description', 'description'),
    column.enum('Status', 'status'),
    column.text('Unit', 'unitLabel'),
    column.text('Resident', 'personName'),
    column.text('Reported by', 'reporterName'),
    column.text('Assigned to', 'assigneeName'),
    column.instant('Resolved', 'resolvedAt'),
  ],
  facilities: [
    column.text('Facility', 'name'),
    column.number('Capacity', 'capacity'),
    column.number('Slot (minutes)', 'slotMinutes'),
    column.text('Opens', 'openFrom'),
    column.text('Closes', 'openTo'),
    column.flag('Archived', 'archived'),
  ],
  bookings: [
    column.text('Facility', 'facilityName'),
    column.instant('Start', 'start'),
    column.instant('End', 'end'),
    column.text('Resident', 'personName'),
    column.text('Unit', 'unitLabel'),
    column.enum('Status', 'status'),
  ],
};
