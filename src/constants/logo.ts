/** A hall whose door is a keyhole, on a 72-point square. */
export const LOGO_PATH =
  'M36 14 58 28v4h-4v20h4v5H14v-5h4V32h-4v-4Zm0 17a5.5 5.5 0 0 0-2.7 10.3L31 52h10l-2.3-10.7A5.5 5.5 0 0 0 36 31Z';
