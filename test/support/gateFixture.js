/** A property with unit A-2-01 and a named guard. */
export async function createGateFixture(server) {
  const office = await server.openOffice('property');
  const {owner} = office;
  const unit = await owner.post('/units', {label: 'A-2-01'});

  async function createGuard(displayName) {
    const guard = await office.hire('guard');
    await guard.account.patch('/me', {displayName});
    return guard;
  }

  const createVisitor = (fields, user = owner) =>
    user.post('/visitors', {
      unitId: unit.id,
      name: 'Mira Tan',
      expectedDate: office.today(),
      ...fields,
    });

  const guard = await createGuard('Hassan Idris');
  return {office, owner, unit, guard, createGuard, createVisitor};
}

export const setVisitorStatus = (user, visitor, status, fields, options) =>
  user.post(`/visitors/${visitor.id}/status`, {status, ...fields}, options);
