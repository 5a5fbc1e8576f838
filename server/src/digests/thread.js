// Entry point of a worker thread in the digest pool.
import { summarize } from '../summarizer/index.js';
import { createDigestBuilder } from './digest-builder.js';

export const buildDigest = createDigestBuilder(summarize);
