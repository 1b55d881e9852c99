import {randomBytes} from 'node:crypto';

export const unique = prefix => `${prefix}${randomBytes(4).toString('hex')}`;
