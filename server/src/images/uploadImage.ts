import {fileTypeFromBuffer} from 'file-type';
import {can} from '@hallkeep/contract';
import {invalidField, notPermitted} from '../platform/AppError';
import {isMember} from '../platform/database/filters';
import {saveFile} from '../platform/files/fileStore';
import type {Upload} from '../platform/http/readInput';
import {enforceLimit} from '../platform/rateLimits';
import type {CallerWrite} from '../platform/scopes';
import {buildImageUrl} from './queries';

const MAX_UPLOADS_PER_HOUR = 120;

// Raster formats that Android and iOS both decode. SVG can carry scripts.
const MEDIA_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

export async function uploadImage(tx: CallerWrite, upload: Upload) {
  // An incident is the only record to which a member attaches images.
  if (isMember(tx) && !can(tx.caller, 'incidents:workOwn')) {
    throw notPermitted();
  }
  const fileType = await fileTypeFromBuffer(upload.bytes);
  if (!fileType || !MEDIA_TYPES.includes(fileType.mime)) {
    throw invalidField('file', 'This is not a JPEG, PNG, WebP or GIF image.');
  }
  await enforceLimit(
    tx,
    {
      key: `images ${tx.caller.userId}`,
      uses: MAX_UPLOADS_PER_HOUR,
      seconds: 3600,
    },
    'You have uploaded many images.',
  );
  const file = await saveFile(tx, {...upload, mediaType: fileType.mime});
  return {...file, url: buildImageUrl(tx, file.id)};
}
