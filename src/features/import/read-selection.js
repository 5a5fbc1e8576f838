import { toWallClock } from '../../lib/wall-clock';
import { readExport } from './read-export';

/**
 * Reads the FileSelection that `getSelection` provides, and deletes the app's copy of its files.
 * @returns {Promise<{ chatExport?: import('./read-export').ChatExport, error?: Error }>}
 */
export async function readSelection(getSelection) {
  try {
    const { files, release } = await getSelection();
    return { chatExport: await readExport(files, toWallClock(new Date())).finally(release) };
  } catch (error) {
    return { error };
  }
}
