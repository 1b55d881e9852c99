import {readFile} from 'node:fs/promises';
import {routes} from '@hallkeep/contract';
import type {Role} from '@hallkeep/contract';
import type {DemoOffice} from './DemoOffice';

/** Uploads a file from `pictures/` and returns its URL. */
export async function uploadPicture(
  {call}: DemoOffice,
  name: string,
  role: Role = 'manager',
) {
  const bytes = await readFile(new URL(`pictures/${name}`, import.meta.url));
  const file = new File([bytes], name);
  const {url} = await call(role, routes.uploadImage, {file});
  return url;
}
