import { getActFeatures } from './features/act-features.js';

/** The least log-odds of a clearly worded task. */
const CLEAR_TASK_SCORE = 1;

const DOUBTS = [
  'isHypothetical',
  'isJoke',
  'isAdvert',
  'isDismissed',
  'isImmediate',
  'isPrivate',
  'isOptional',
  'isExcuse',
  'followsAdviceRequest',
  'thanksOthers',
  'isAdvice',
];
const DIRECT_FORMS = ['call', 'everyone', 'polite', 'assignment', 'promise', 'claim', 'responsibility'];
const SUPPLYING_FORMS = ['offer', 'plan', 'jointPlan', 'memberPlan', 'groupPlan', 'need'];
const PROMISING_FORMS = ['promise', 'offer', 'plan'];
const GROUP_FORMS = ['imperative', 'pluralImperative', 'groupPlan'];
const SUPPLYING_VERBS = ['bring', 'book', 'prepare', 'register'];
const DATED_FORMS = ['need', 'neededThing', 'neededHelper', 'requirement', 'bareCall', 'offer'];

/** Tells whether the wording alone makes `act` a task, so that it needs no support from the conversation. */
function isClearTask({ form, addressee }, features) {
  if (DOUBTS.some((doubt) => features[doubt])) return false;
  const { hasTaskNoun, isConcreteVerb, isAnaphoric, hasLaterDate, hasDeadline } = features;
  if (form === 'payment') return features.isPayment && (features.isForEveryone || features.hasNearbyDeadline);
  if (
    features.isRequest &&
    hasDeadline &&
    (features.isPolite ||
      (features.isForEveryone && form !== 'deadline') ||
      features.isPayment ||
      (hasTaskNoun && form !== 'deadline' && form !== 'imperative' && !features.followsQuestion))
  )
    return true;
  if (isAnaphoric || features.announcesEvent) return false;
  if (features.namesEvent && PROMISING_FORMS.includes(form) && SUPPLYING_VERBS.includes(features.verb)) return true;
  if (DIRECT_FORMS.includes(form) || (form === 'favor' && addressee))
    return features.verb !== 'other' && (hasTaskNoun || (isConcreteVerb && hasDeadline));
  if (
    GROUP_FORMS.includes(form) &&
    features.isForEveryone &&
    features.hasNearbyDate &&
    !features.followsQuestion &&
    (hasTaskNoun || (isConcreteVerb && features.isByOrganizer))
  )
    return true;
  if (!hasTaskNoun) return false;
  return (
    (SUPPLYING_FORMS.includes(form) && SUPPLYING_VERBS.includes(features.verb)) ||
    (DATED_FORMS.includes(form) && hasLaterDate)
  );
}

/** Sets how likely `act` is to state a task. Rules settle the clear cases, and the model weighs the others. */
export function scoreAct(context, act) {
  const features = getActFeatures(context, act);
  act.isClear = isClearTask(act, features);
  const score = context.model.score('act', act, features);
  act.score = act.isClear ? Math.max(score, CLEAR_TASK_SCORE) : score;
}
