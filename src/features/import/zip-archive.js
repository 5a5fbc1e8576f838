import { MAX_EXPORT_BYTES, selectChatEntryName } from '@tachles/common';
import JSZip from 'jszip';

import { ImportError } from './import-error';

/** The signature of a local file header, with which a non-empty archive starts. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const YIELD_INTERVAL_BYTES = 256 * 1024;

export function isZipArchive(bytes) {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Returns `{ name, bytes }` of the archive's chat. No other entry is inflated. */
export async function extractChatEntry(archiveBytes) {
  const archive = await JSZip.loadAsync(archiveBytes);
  const entryNames = Object.keys(archive.files);
  const name = selectChatEntryName(entryNames);
  if (name === null) {
    throw new ImportError('not_chat_export', `archive has no single chat among ${entryNames.length} entries`);
  }
  return { name, bytes: await inflateEntry(archive.files[name]) };
}

/** Counts the inflated bytes, because the size in an entry's header can be false. */
function inflateEntry(entry) {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    const buffer = new Uint8Array(MAX_EXPORT_BYTES);
    let byteCount = 0;
    let nextYieldOffset = YIELD_INTERVAL_BYTES;

    function appendChunk(chunk) {
      const offset = byteCount;
      byteCount += chunk.length;
      if (byteCount > MAX_EXPORT_BYTES) {
        stream.pause();
        reject(new ImportError('file_too_large', `entry exceeds MAX_EXPORT_BYTES ${MAX_EXPORT_BYTES}`));
        return;
      }
      buffer.set(chunk, offset);
      if (byteCount >= nextYieldOffset) yieldToEventLoop();
    }

    // JSZip schedules its work with setImmediate, which is a microtask in React Native and lets no event through.
    function yieldToEventLoop() {
      nextYieldOffset += YIELD_INTERVAL_BYTES;
      stream.pause();
      setTimeout(() => byteCount <= MAX_EXPORT_BYTES && stream.resume(), 0);
    }

    stream
      .on('data', appendChunk)
      .on('error', reject)
      .on('end', () => resolve(buffer.subarray(0, byteCount)))
      .resume();
  });
}
