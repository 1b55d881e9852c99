import {accountRoutes} from './accounts';
import {activityRoutes} from './activities';
import {alertRoutes} from './alerts';
import {auditRoutes, booksRoutes, sealRoutes} from './audit';
import {billingRoutes} from './billing';
import {catalogueRoutes} from './catalogue';
import {committeeRoutes} from './committee';
import {dashboardRoutes} from './dashboard';
import {documentRoutes, publicDocumentRoutes} from './documents';
import {exportRoutes} from './exports';
import {bookingRoutes, facilityRoutes} from './facilities';
import {imageRoutes} from './images';
import {importRoutes} from './imports';
import {incidentRoutes} from './incidents';
import {joiningRoutes} from './joining';
import {liveRoutes} from './live';
import {badgeRoutes, pointsRoutes, tierRoutes, voucherRoutes} from './loyalty';
import {meetingRoutes} from './meetings';
import {messageRoutes} from './messages';
import {orderRoutes} from './orders';
import {outboxRoutes} from './outbox';
import {peopleRoutes} from './people';
import {pollRoutes} from './polls';
import {postRoutes} from './posts';
import {reportRoutes} from './reports';
import {systemRoutes} from './system';
import {unitRoutes} from './units';
import {visitorRoutes} from './visitors';
import {webRoutes} from './web';
import {workspaceRoutes} from './workspaces';

/** Every route, by name. The server, the app and the OpenAPI file read this. */
export const routes = {
  ...accountRoutes,
  ...activityRoutes,
  ...alertRoutes,
  ...auditRoutes,
  ...billingRoutes,
  ...badgeRoutes,
  ...bookingRoutes,
  ...booksRoutes,
  ...catalogueRoutes,
  ...committeeRoutes,
  ...dashboardRoutes,
  ...documentRoutes,
  ...exportRoutes,
  ...facilityRoutes,
  ...imageRoutes,
  ...importRoutes,
  ...incidentRoutes,
  ...joiningRoutes,
  ...liveRoutes,
  ...meetingRoutes,
  ...messageRoutes,
  ...orderRoutes,
  ...outboxRoutes,
  ...peopleRoutes,
  ...pointsRoutes,
  ...pollRoutes,
  ...postRoutes,
  ...publicDocumentRoutes,
  ...reportRoutes,
  ...sealRoutes,
  ...systemRoutes,
  ...tierRoutes,
  ...unitRoutes,
  ...visitorRoutes,
  ...voucherRoutes,
  ...webRoutes,
  ...workspaceRoutes,
};
