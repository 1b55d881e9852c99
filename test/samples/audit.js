export const verifyHistory = () => ({});
