import {countOf} from '@hallkeep/contract';
import {bankStatementTile, importTile} from './importTiles';
import {createPostsTile, messagesTile} from './postTiles';
import {peopleTile, reportsTile} from './sharedTiles';
import type {TileGroups} from './Tile';
import {billingTiles} from './billingTiles';

export const propertyTiles: TileGroups = {
  Money: [...billingTiles, bankStatementTile, reportsTile],
  'Day to day': [
    {
      label: 'Visitors',
      icon: 'boom-gate',
      colour: 'orange',
      permission: 'visitors:read',
      to: ['Gate'],
      caption: ({expectedVisitors = 0}) => `${expectedVisitors} expected`,
    },
    {
      label: 'Incidents',
      icon: 'alert-circle',
      colour: 'red',
      permission: 'incidents:read',
      to: ['IncidentList'],
      caption: ({openIncidents = 0}) => `${openIncidents} open`,
    },
    {
      label: 'Facilities',
      icon: 'calendar-clock',
      colour: 'green',
      permission: 'facilities:read',
      to: ['FacilityList'],
      caption: ({facilities = 0}) =>
        countOf(facilities, 'facility', 'facilities'),
    },
    {
      label: 'Bookings',
      icon: 'calendar-check',
      colour: 'purple',
      permission: 'bookings:read',
      to: ['BookingList'],
      caption: ({bookingRequests, upcomingBookings = 0}) =>
        bookingRequests
          ? `${bookingRequests} to approve`
          : `${upcomingBookings} upcoming`,
    },
  ],
  Residents: [
    peopleTile('Residents'),
    messagesTile,
    createPostsTile('property'),
  ],
  Building: [
    {
      label: 'Units',
      icon: 'home-city',
      colour: 'blue',
      permission: 'units:read',
      to: ['UnitList'],
      caption: ({units = 0}) => countOf(units, 'unit'),
    },
    importTile,
  ],
};
