import {W, field, is, record} from '../wire';
import type {RouteTable} from '../wire';

export const MAX_IMAGE_MEGABYTES = 10;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 2 ** 20;

const UUID = '[\\da-f]{8}(-[\\da-f]{4}){3}-[\\da-f]{12}';
const IMAGE_URL = new RegExp(`^/workspaces/${UUID}/images/${UUID}$`);

/** A body field that takes the `url` returned by `uploadImage`. */
export const imageUrlField = field
  .text(200)
  .matches(IMAGE_URL, 'Upload the image first, and send the url of the reply.');

export const imageRoutes = {
  uploadImage: {
    method: 'POST',
    path: `${W}/images`,
    summary: 'Upload an image; its `url` then goes into a record',
    access: 'posts:workOwn',
    upload: {maxBytes: MAX_IMAGE_BYTES},
    reply: record({url: is.text, mediaType: is.text, size: is.integer}),
  },
  getImage: {
    method: 'GET',
    path: `${W}/images/:id`,
    summary: 'Fetch an image; the caller must be able to read its record',
    access: 'posts:readOwn',
    reply: 'image/*',
  },
} as const satisfies RouteTable;
