import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { createInputFile } from './input-file';
import { deleteIfExists, deleteTemporaryFiles, writeTemporaryFile } from './temporary-files';

// Android file providers label a downloaded export with any of these.
const EXPORT_MIME_TYPES = ['text/plain', 'application/zip', 'application/x-zip-compressed', 'application/octet-stream'];
const UPLOAD_FILE_NAME = 'messages.json';

export const files = {
  /** @returns {Promise<import('./input-file').FileSelection | null>} null if the user cancels */
  async pickExport() {
    const result = await getDocumentAsync({ type: EXPORT_MIME_TYPES, copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ uri, name }] = result.assets;
    return { files: [createInputFile(uri, name)], release: () => deleteIfExists(new File(uri)) };
  },

  /** Returns a FormData value. React Native uploads a file part only from a URI. */
  async createUploadPart(jsonText) {
    const { uri, remove } = writeTemporaryFile(UPLOAD_FILE_NAME, jsonText);
    return { part: { uri, name: UPLOAD_FILE_NAME, type: 'application/json' }, remove };
  },

  deleteTemporaryFiles,
};
