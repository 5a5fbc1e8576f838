// Entry point of the worker thread that executor.js starts.
import { ApiError } from '../lib/api-error.js';
import { parseTranscript } from './transcript.js';

/** Returns an ApiError as data, because an error loses its class and `code` between threads. */
export function runTask({ file, now }) {
  try {
    return { transcript: parseTranscript(file, now) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error: { code: error.code, message: error.message } };
  }
}
