import {can} from '../access';
import type {Seat} from '../access';
import type {VisitorStatus} from './records';

export const visitorTransitions: Record<VisitorStatus, VisitorStatus[]> = {
  expected: ['approved', 'rejected', 'cancelled'],
  approved: ['checked_out'],
  rejected: [],
  checked_out: [],
  cancelled: [],
};

/** Approval on any day but `expectedDate` needs a manager. */
export const canApproveVisitor = (
  seat: Seat,
  expectedDate: string,
  decisionDate: string,
): boolean =>
  can(seat, expectedDate === decisionDate ? 'visitors:work' : 'visitors:full');
