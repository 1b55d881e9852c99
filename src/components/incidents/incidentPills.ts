import type {IncidentStatus} from '@hallkeep/contract';
import type {Status} from '../common';

export const incidentPills: Record<IncidentStatus, Status> = {
  open: {label: 'Open', tone: 'red'},
  assigned: {label: 'Assigned', tone: 'blue'},
  in_progress: {label: 'In progress', tone: 'yellow'},
  resolved: {label: 'Resolved', tone: 'green'},
  closed: {label: 'Closed', tone: 'muted'},
};
