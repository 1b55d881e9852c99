/** `held` waits for the daily cap; `dropped` had lost its point by its turn. */
export const mailStatuses = [
  'queued',
  'held',
  'failing',
  'sent',
  'dropped',
] as const;
export type MailStatus = (typeof mailStatuses)[number];
