import {incidentPhotoReference} from '../incidents/photos';
import {badgeIconReference} from '../loyalty/badgeQueries';
import {postImageReference} from '../posts/imageReference';
import type {ImageReference} from './ImageReference';

export const imageReferences: ImageReference[] = [
  incidentPhotoReference,
  badgeIconReference,
  postImageReference,
];
