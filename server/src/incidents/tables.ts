import type {Generated} from 'kysely';
import type {Incident, IncidentStatus} from '@hallkeep/contract';
import type {TenantRecord, Timestamp} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    incidents: TenantRecord & {
      number: number;
      title: string;
      description: string;
      status: Generated<IncidentStatus>;
      reporterId: string;
      assigneeId: string | null;
      personId: string | null;
      unitId: string | null;
      location: Incident['location'];
      resolvedAt: Timestamp | null;
    };
    incidentPhotos: TenantRecord & {
      incidentId: string;
      fileId: string;
      position: number;
    };
    incidentComments: TenantRecord & {
      incidentId: string;
      byUserId: string;
      text: string;
      visibleToResident: Generated<boolean>;
    };
  }
}
