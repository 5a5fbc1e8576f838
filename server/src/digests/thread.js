// Entry point of the worker threads that executor.js starts.
import { summarize } from '../summarizer/index.js';
import { createDigestBuilder } from './digest-builder.js';

export const runTask = createDigestBuilder(summarize);
