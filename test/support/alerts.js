/** The sorted kinds of the user's alerts about one record. */
export const listAlertKinds = async (user, recordId) =>
  (await user.account.list('/alerts'))
    .filter(({entityId}) => entityId === recordId)
    .map(({kind}) => kind)
    .sort();
