import {routes} from '@hallkeep/contract';
import {useRead, useWrite} from '../../store/queries';
import {ActionButton} from '../common';

/** Shown only while more than one mail is unsent. */
export function RetryAllButton() {
  const {data} = useRead(routes.listUnsentMails, {query: {limit: 1}});
  const retryAllMails = useWrite(routes.retryAllMails);
  if (!data?.nextCursor) {
    return null;
  }
  return (
    <ActionButton
      label="Try all again"
      done="Trying again"
      onPress={() => retryAllMails({})}
    />
  );
}
