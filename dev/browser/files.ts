import type {Device, FileKind, PickedFile} from '../../src/device/Device';

const extensions: Record<FileKind, string> = {
  pdf: '.pdf',
  spreadsheet: '.csv,.tsv,.txt,.xls,.xlsx',
};

export const chooseFile = (accept: string) =>
  new Promise<PickedFile | null>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(
        file ? Object.assign(file, {uri: URL.createObjectURL(file)}) : null,
      );
    };
    input.click();
  });

export const pickFile: Device['pickFile'] = kind =>
  chooseFile(extensions[kind]);

export const pickImages: Device['pickImages'] = async () => {
  const file = await chooseFile('image/*');
  return file ? [file] : [];
};

export const saveDownload: Device['saveDownload'] = async ({
  url,
  headers,
  name,
}) => {
  try {
    const response = await fetch(url, {headers});
    if (!response.ok) {
      return {status: response.status, refusal: await response.json()};
    }
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), {href, download: name}).click();
    return {status: response.status};
  } catch {
    return {status: 0};
  }
};
