// Prints the summarizer's figures on the sets that the command line names, or on all of them.
import { scoreChatSet, STRESS_SETS, TRAINING_SETS, VALIDATION_SETS } from './chat-sets.js';

const requestedSets = process.argv.slice(2);

for (const setName of requestedSets.length > 0
  ? requestedSets
  : [...TRAINING_SETS, ...STRESS_SETS, ...VALIDATION_SETS]) {
  console.log(`${setName}\n${await scoreChatSet(setName)}`);
}
