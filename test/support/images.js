/** A valid PNG of one pixel. */
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

export const createImageFile = (bytes = PNG_BYTES, name = 'photo.png') =>
  new File([bytes], name, {type: 'image/png'});

/** Resolves to `{id, url}`. */
export const uploadImageAs = (user, file = createImageFile()) =>
  user.post('/images', {}, {file});
