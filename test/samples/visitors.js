export const listVisitors = () => ({query: {q: 'wxy 4412'}});

export const getGateRoster = () => ({});

export const listUnitLabels = () => ({query: {q: 'u'}});

export const createVisitor = (office, {unitId}) => ({
  body: {
    unitId,
    name: 'Mira Tan',
    plate: 'WXY 4412',
    expectedDate: office.today(),
  },
});

export async function getVisitor(office, caller) {
  const {body} = createVisitor(office, caller);
  const {id} = await office.owner.post('/visitors', body);
  return {id};
}

export const updateVisitor = async (office, caller) => ({
  ...(await getVisitor(office, caller)),
  body: {version: 1, plate: 'JKL 209'},
});

export const setVisitorStatus = async (office, caller) => ({
  ...(await getVisitor(office, caller)),
  body: {
    status: caller.role === 'member' ? 'cancelled' : 'approved',
    from: 'expected',
  },
});
