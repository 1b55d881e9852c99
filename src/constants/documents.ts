import type {DocumentStatus, SignerStatus} from '@hallkeep/contract';
import type {Status} from '../components/common';

export const documentStatusPills: Record<DocumentStatus, Status> = {
  drafted: {label: 'Drafted', tone: 'muted'},
  pending: {label: 'Pending', tone: 'blue'},
  signed: {label: 'Signed', tone: 'yellow'},
  completed: {label: 'Completed', tone: 'green'},
  cancelled: {label: 'Cancelled', tone: 'red'},
};

export const signerStatusPills: Record<SignerStatus, Status> = {
  waiting: {label: 'Waiting', tone: 'muted'},
  due: {label: 'To sign', tone: 'blue'},
  signed: {label: 'Signed', tone: 'green'},
  declined: {label: 'Declined', tone: 'red'},
  cancelled: {label: 'Not signed', tone: 'muted'},
};
