import {randomInt} from 'node:crypto';

// No vowels, so a code spells no word, and no look-alikes such as 0/O or 1/L.
const ALPHABET = '23456789BCDFGHJKMNPQRTVWXZ';

/** A random code that people read aloud or type. */
export const generateReadableCode = (length: number): string =>
  Array.from({length}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
