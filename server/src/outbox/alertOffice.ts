import {secondsInDay} from 'date-fns/constants';
import {raiseAlert} from '../alerts/raiseAlert';
import type {NewAlert} from '../alerts/raiseAlert';
import {countUse} from '../platform/rateLimits';
import type {Write} from '../platform/scopes';

/** Alerts owners and managers, at most once a day for each kind. */
export async function alertOffice(
  tx: Write,
  alert: Pick<NewAlert, 'kind' | 'title' | 'body'>,
) {
  const {id} = tx.workspace;
  const limit = {key: `${alert.kind} ${id}`, uses: 1, seconds: secondsInDay};
  if ((await countUse(tx, limit)) === 0) {
    await raiseAlert(tx, {
      ...alert,
      entityId: id,
      to: {roles: ['owner', 'manager']},
    });
  }
}
