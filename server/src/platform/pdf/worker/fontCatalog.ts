export const FACE_PATHS = {
  regular: 'noto-sans/400Regular/NotoSans_400Regular.ttf',
  semibold: 'noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  italic: 'noto-sans/400Regular_Italic/NotoSans_400Regular_Italic.ttf',
};

export type Face = keyof typeof FACE_PATHS;

// Unicode blocks, which also hold each script's punctuation and currency signs.
const SHAPED_FAMILIES = [
  {family: 'Hebrew', first: '\u0590', last: '\u05ff'},
  {family: 'Arabic', first: '\u0600', last: '\u08ff'},
  {family: 'Devanagari', first: '\u0900', last: '\u097f'},
  {family: 'Bengali', first: '\u0980', last: '\u09ff'},
  {family: 'Tamil', first: '\u0b80', last: '\u0bff'},
  {family: 'Thai', first: '\u0e00', last: '\u0e7f'},
  {family: 'Arabic', first: '\ufb50', last: '\ufdff'},
  {family: 'Arabic', first: '\ufe70', last: '\ufefc'},
];

const getFamilyPath = (family: string) =>
  `noto-sans-${family.toLowerCase()}/400Regular/NotoSans${family}_400Regular.ttf`;

/** Returns undefined unless the script of `character` needs shaping. */
export function findShapedFontPath(character: string) {
  const block = SHAPED_FAMILIES.find(
    ({first, last}) => character >= first && character <= last,
  );
  return block && getFamilyPath(block.family);
}

/** The font to try when Noto Sans lacks `character`. */
export const getFallbackFontPath = (character: string) =>
  getFamilyPath(/\p{Script=Hangul}/u.test(character) ? 'KR' : 'SC');

const CODES_BY_MISSING_SIGN = {'֏': 'AMD', '៛': 'KHR', '\u20c0': 'KGS'};

/** Spells out the currency signs that none of the fonts has. */
export const replaceMissingSigns = (text: string) =>
  Object.entries(CODES_BY_MISSING_SIGN).reduce(
    (result, [sign, code]) => result.replaceAll(sign, `${code}\u00a0`),
    text,
  );
