export const verifyHistory = () => ({});
export const checkBooks = () => ({});
