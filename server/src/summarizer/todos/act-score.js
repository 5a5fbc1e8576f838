import { findClearWording } from './clear-wordings.js';
import { getActFeatures } from './features/act-features.js';

/** The least log-odds of a clearly worded task. */
const CLEAR_TASK_SCORE = 1;

/** Sets how likely `act` is to state a task. Rules settle the clear cases, and the model weighs the others. */
export function scoreAct(context, act) {
  const features = getActFeatures(context, act);
  const wording = findClearWording(act.form, features);
  act.isClear = wording !== null;
  act.isCertain = act.isClear && wording.isCertain;
  const score = context.model.score('act', act, features);
  act.modelScore = score;
  act.score = act.isClear ? Math.max(score, CLEAR_TASK_SCORE) : score;
}
