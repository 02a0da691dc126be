import {CachesDirectoryPath, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {fromByteArray} from 'base64-js';
import type {Files} from '../services/platform';

/** Returns no documents when `error` is the user's cancellation, and rethrows any other error. */
function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export const phoneFiles: Files = {
  pickFile: async () => {
    // Providers report many MIME types for CSV, so the picker has no type filter.
    const [document] = await pick().catch(ignoreCancellation);
    if (!document) {
      return null;
    }
    const name = document.name ?? 'import';
    // The picked URI is temporary, and an import reads the file again after its preview.
    const [copy] = await keepLocalCopy({
      files: [{uri: document.uri, fileName: name}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    const type = document.type ?? 'application/octet-stream';
    return {name, formPart: {uri: copy.localUri, name, type}};
  },

  saveFile: async ({name, mimeType, bytes}) => {
    const temporaryPath = `${CachesDirectoryPath}/${name}`;
    await writeFile(temporaryPath, fromByteArray(bytes), 'base64');
    try {
      const [document] = await saveDocuments({
        sourceUris: [encodeURI(`file://${temporaryPath}`)],
        fileName: name,
        mimeType,
        copy: true,
      }).catch(ignoreCancellation);
      if (document?.error) {
        throw new Error(`saveDocuments failed: ${document.error}`);
      }
      return document !== undefined;
    } finally {
      await unlink(temporaryPath);
    }
  },
};
