import {createImageFile, uploadImageAs} from '../support/images';

export const uploadImage = () => ({file: createImageFile()});

export async function getImage(_, caller) {
  const {id} = await uploadImageAs(caller);
  return {id};
}

// Only in a property can a member upload.
uploadImage.modules = ['property'];
getImage.modules = ['property'];
