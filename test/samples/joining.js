export const getJoinCode = () => ({});
export const createJoinCode = () => ({});
export const deleteJoinCode = () => ({});
