/** The body of an upload: the text fields, then the `file` part. */
export function buildFormData(file: File, fields: object = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', file);
  return form;
}
