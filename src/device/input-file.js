import { File } from 'expo-file-system';

/**
 * @typedef {{ name: string, size: number, readBytes: () => Promise<Uint8Array> }} InputFile
 * @typedef {{ files: InputFile[], release: () => void }} FileSelection `release` deletes the app's copies of `files`.
 */

/** @returns {InputFile} */
export function createInputFile(uri, name) {
  const file = new File(uri);
  // The size comes from the copy, because an Android content provider may report none.
  return { name, size: file.size, readBytes: () => file.bytes() };
}
