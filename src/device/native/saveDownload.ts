import {CachesDirectoryPath, mkdir, unlink} from '@dr.pogodin/react-native-fs';
import {saveDocuments} from '@react-native-documents/picker';
import {nanoid} from '@reduxjs/toolkit';
import type {Device, Download} from '../Device';
import {downloadToFile} from './downloadToFile';
import {isPickerCancellation} from './isPickerCancellation';

/** Copies the file to a location that the user picks, which needs no storage permission. */
async function showSaveDialog(directory: string, {name, mediaType}: Download) {
  try {
    const [{error}] = await saveDocuments({
      sourceUris: [
        `file://${encodeURI(directory)}/${encodeURIComponent(name)}`,
      ],
      fileName: name,
      // Android matches the type literally, so drop parameters such as charset.
      mimeType: mediaType.split(';')[0],
      copy: true,
    });
    if (error) {
      throw new Error(error);
    }
    return {cancelled: false};
  } catch (error) {
    if (isPickerCancellation(error)) {
      return {cancelled: true};
    }
    throw new Error('The file could not be saved there. Try another place.');
  }
}

export const saveDownload: Device['saveDownload'] = async download => {
  // iOS names the saved file after its source, so each download has its own directory.
  const directory = `${CachesDirectoryPath}/download-${nanoid()}`;
  await mkdir(directory);
  try {
    const path = `${directory}/${download.name}`;
    const outcome = await downloadToFile(download, path);
    if (outcome.status !== 200) {
      return outcome;
    }
    const {cancelled} = await showSaveDialog(directory, download);
    return {status: outcome.status, cancelled};
  } finally {
    await unlink(directory);
  }
};
