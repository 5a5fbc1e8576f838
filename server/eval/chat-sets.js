import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

const SCORER_PATH = join(import.meta.dirname, 'score-chats.mjs');
const SUMMARIZER_PATH = join(import.meta.dirname, '../src/summarizer/index.js');

/** The sets whose text and errors may be read, and to which weights are fitted. */
export const TRAINING_SETS = ['dev', 'dev-sparse', 'extra', 'extra-sparse', 'everyday', 'everyday-sparse'];
/** Telegraphic and obliquely worded chats. Fitting weights to them lowers the figures on the other sets. */
export const STRESS_SETS = ['extra-terse', 'extra-oblique'];
/** The sets of which only the totals are read. */
export const VALIDATION_SETS = ['validation', 'validation-sparse', 'held-out', 'held-out-sparse'];

const getSetDirectory = (setName) => join(import.meta.dirname, 'chats', setName);

/** Returns the labelled chats of a set. LABELS.md describes their format. */
export function loadChatSet(setName) {
  const directory = getSetDirectory(setName);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return fileNames.sort().map((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')));
}

/** Runs the scorer on a set with the command-line `flags`, and returns what it prints. */
export async function scoreChatSet(setName, ...flags) {
  const args = [SCORER_PATH, getSetDirectory(setName), '--module', SUMMARIZER_PATH, ...flags];
  const { stdout } = await promisify(execFile)(process.execPath, args);
  return stdout;
}
