import type {ImageReference} from './ImageReference';

export const imageReferences: ImageReference[] = [];
