import type {InferType} from 'yup';
import {is} from '../wire';

export const visitorStatuses = [
  'expected',
  'approved',
  'rejected',
  'checked_out',
  'cancelled',
] as const;
export type VisitorStatus = (typeof visitorStatuses)[number];

/** The fields that the gate needs offline. */
export const visitorSummary = is.shape({
  id: is.id,
  version: is.integer,
  name: is.text,
  unitLabel: is.text,
  plate: is.text.nullable(),
  passCode: is.text,
  expectedDate: is.day,
  status: is.oneOf(visitorStatuses),
  decidedAt: is.instant.nullable(),
});
export type VisitorSummary = InferType<typeof visitorSummary>;

export const visitorRecord = visitorSummary.shape({
  workspaceId: is.id,
  createdAt: is.instant,
  unitId: is.id,
  walkIn: is.flag,
  decidedBy: is.id.nullable(),
  decidedByName: is.text.nullable(),
  checkedOutAt: is.instant.nullable(),
  checkedOutByName: is.text.nullable(),
  /** The device's and the server's time of the latest status change. */
  deviceTime: is.instant.nullable(),
  receivedAt: is.instant.nullable(),
});
export type Visitor = InferType<typeof visitorRecord>;
