import type {Readable} from 'node:stream';
import contentDisposition from 'content-disposition';

/** The reply of a route that declares a media type in place of a record. */
export interface RawReply {
  body: string | Buffer | Readable;
  status?: number;
  headers?: Record<string, string>;
}

export const attachment = (
  name: string,
  body: RawReply['body'],
  headers?: RawReply['headers'],
): RawReply => ({
  body,
  headers: {
    'content-disposition': contentDisposition(name.replace(/[/\\]/g, '-')),
    ...headers,
  },
});
