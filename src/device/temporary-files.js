import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const OUTPUT_DIRECTORY_NAME = 'outgoing';
/** expo-document-picker copies each picked file into this cache directory. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** Writes `text` as UTF-8 into a directory of its own, so that equal file names never collide. */
export function writeTemporaryFile(fileName, text) {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  const file = new File(directory, fileName);
  file.create();
  file.write(text);
  return { uri: file.uri, remove: () => deleteIfExists(directory) };
}

export function deleteTemporaryFiles() {
  for (const directoryName of [OUTPUT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    deleteIfExists(new Directory(Paths.cache, directoryName));
  }
}

export function deleteIfExists(fileOrDirectory) {
  try {
    if (fileOrDirectory.exists) fileOrDirectory.delete();
  } catch {
    // A failed deletion must not fail start-up, sign-out or an upload. The next launch tries again.
  }
}
