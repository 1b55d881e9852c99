import {Readable} from 'node:stream';
import yazl from 'yazl';

export interface ZipEntry {
  path: string;
  compress: boolean;
  /** Called only when the consumer has reached this entry. */
  readChunks(): AsyncIterable<string | Buffer>;
}

/** An error in any entry destroys the stream, so that a partial archive never looks complete. */
export function createZipStream(entries: ZipEntry[], mtime: Date): Readable {
  const zip = new yazl.ZipFile();
  const output = zip.outputStream as Readable;
  const abort = (error: Error) => output.destroy(error);
  zip.on('error', abort);
  for (const {path, compress, readChunks} of entries) {
    zip.addReadStreamLazy(path, {compress, mtime}, onOpen => {
      const input = Readable.from(readChunks(), {objectMode: false});
      onOpen(null, input.on('error', abort));
    });
  }
  zip.end();
  return output;
}
