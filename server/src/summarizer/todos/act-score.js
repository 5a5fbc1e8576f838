import { getActFeatures } from './features/act-features.js';

/** The least log-odds of a clearly worded task. */
const CLEAR_TASK_SCORE = 1;

/** Features of which any one makes an act unclear, so that the model weighs it. */
// prettier-ignore
const DOUBTS = [
  'isHypothetical', 'isJoke', 'isAdvert', 'isAdvice', 'followsAdviceRequest', 'isDismissed', 'isImmediate', 'isPrivate',
  'isOptional', 'isExcuse', 'thanksOthers',
];

const GROUP_IMPERATIVES = ['imperative', 'pluralImperative', 'groupPlan'];
const NEEDS = ['need', 'neededThing', 'neededHelper', 'requirement'];

/** An act is clearly a task if it has one of the `forms` of a row, all of its `features`, and not its `exception`. */
// prettier-ignore
const CLEAR_WORDINGS = [
  // "Please sign the form", "I'll order the cake", "Tom, could you book the hall?", "Who's getting the card?"
  { forms: ['call', 'everyone', 'polite', 'assignment', 'promise', 'claim', 'responsibility'], features: ['hasTaskNoun'], exception: 'isVagueOrEvent' },
  { forms: GROUP_IMPERATIVES, features: ['hasTaskNoun', 'isPolite'], exception: 'isUnaddressed' },
  { forms: ['favor'], features: ['hasTaskNoun', 'hasAddressee'], exception: 'isVagueOrEvent' },
  { forms: ['call'], features: ['seeksVolunteer', 'isConcreteVerb'], exception: 'isVagueOrEvent' },
  { forms: ['bareCall'], features: ['hasTaskNoun', 'isErrandVerb', 'hasQuestionMark'] },

  // "We're bringing chairs", "I'll make a flag for the parade"
  { forms: ['offer', 'plan', 'jointPlan', 'memberPlan', 'groupPlan', 'need'], features: ['hasTaskNoun', 'isSupplyingVerb'], exception: 'isVagueOrEvent' },
  { forms: ['promise', 'offer', 'plan'], features: ['namesEvent', 'isSupplyingVerb'], exception: 'isVagueOrEvent' },

  { forms: ['promise', 'offer', 'plan', 'jointPlan'], features: ['repeatsRequestedVerb', 'followsRequest', 'isConcreteVerb'] },
  { forms: ['promise', 'offer'], features: ['followsRequest', 'isSupplyingVerb', 'isNearEvent'], exception: 'isVagueOrEvent' },

  // "Kids need a hat tomorrow", "Everyone: check heads tonight"
  { forms: [...NEEDS, 'bareCall', 'offer', 'polite', 'everyone'], features: ['hasTaskNoun', 'hasLaterDate'], exception: 'announcesEvent' },
  { forms: ['plan'], features: ['hasTaskNoun', 'hasLaterDate'], exception: 'isVagueOrEvent' },
  { forms: ['need'], features: ['hasLaterDate', 'isSupplyingVerb'], exception: 'isVagueOrEvent' },
  { forms: ['requirement', 'groupPlan'], features: ['isForEveryone', 'followsDate', 'hasKnownNoun'] },
  { forms: ['imperative'], features: ['isReminder', 'hasTaskNoun', 'hasNearbyDate'] },
  { forms: ['neededThing'], features: ['isForEveryone', 'hasTaskNoun', 'isNearEvent'] },
  { forms: ['polite', 'everyone'], features: ['isConcreteVerb', 'isNearEvent'], exception: 'isVagueOrEvent' },
  { forms: ['offer'], features: ['isErrandVerb', 'hasTaskNoun', 'isNearEvent'], exception: 'isVagueOrEvent' },
  { forms: ['neededThing'], features: ['isPolite', 'hasTaskNoun', 'isNearEvent'] },
  { forms: ['neededHelper'], features: ['hasLaterDate'] },
  { forms: ['promise'], features: ['hasLaterDate', 'isErrandVerb'], exception: 'isJoint' },
  { forms: ['delivery'], features: ['hasDeadline'] },
  { forms: ['offer'], features: ['hasTaskNoun', 'isErrandVerb', 'isApproved'] },
  { forms: ['neededHelper'], features: ['isConcreteVerb', 'isNearEvent'] },
  { forms: ['promise'], features: ['hasLaterDate', 'isConcreteVerb', 'isAnaphoric'], exception: 'isJoint' },
  { forms: ['pluralImperative'], features: ['isForSender', 'hasTaskNoun'], exception: 'followsQuestion' },
  { forms: GROUP_IMPERATIVES, features: ['isForEveryone', 'hasNearbyDate', 'hasTaskNoun'], exception: 'followsQuestion' },
  { forms: GROUP_IMPERATIVES, features: ['isForEveryone', 'hasNearbyDate', 'isConcreteVerb', 'isByOrganizer'], exception: 'followsQuestion' },

  // "…by Friday"
  { forms: ['call', 'everyone', 'polite', 'assignment', 'favor', 'promise'], features: ['hasDeadline', 'isConcreteVerb'] },
  { forms: [...NEEDS, ...GROUP_IMPERATIVES, 'deadline'], features: ['hasDeadline', 'isPolite'] },
  { forms: ['polite'], features: ['hasDeadline'] },
  { forms: ['deadline'], features: ['hasTaskNoun', 'isForSender'] },
  { forms: ['deadline'], features: ['hasTaskNoun', 'isForEveryone'] },
  { forms: ['imperative'], features: ['hasDeadline', 'isSupplyingVerb'], exception: 'isUnaddressed' },
  { forms: ['pluralImperative'], features: ['hasNearbyDeadline', 'isSupplyingVerb'], exception: 'followsQuestion' },
  { forms: ['neededThing'], features: ['hasNearbyDeadline', 'hasTaskNoun'], exception: 'followsQuestion' },
  { forms: [...NEEDS, ...GROUP_IMPERATIVES, 'everyone'], features: ['hasDeadline', 'isForEveryone'] },
  { forms: [...NEEDS, 'pluralImperative'], features: ['hasDeadline', 'hasTaskNoun'], exception: 'followsQuestion' },

  // "£8 each to my Monzo", "Venmo me $20 by Friday"
  { forms: ['payment', ...GROUP_IMPERATIVES], features: ['isPayment', 'isForSender'] },
  { forms: ['payment'], features: ['isPayment', 'isForEveryone'] },
  { forms: ['payment', ...GROUP_IMPERATIVES], features: ['isPayment', 'hasNearbyDeadline'] },

  // "1. Book the bus", "Update the website by Friday"
  { forms: [...NEEDS, 'imperative'], features: ['isListItem', 'isConcreteVerb'] },
  { forms: ['neededThing'], features: ['isListItem', 'hasTaskNoun'] },
  { forms: ['imperative', 'duty'], features: ['hasDeadline', 'hasTaskNoun', 'isConcreteVerb'], exception: 'followsQuestion' },

  // "Tom, can you drive?" "Sure"
  { forms: ['imperative', 'memberPlan'], features: ['isAnswered', 'isConcreteVerb', 'hasKnownNoun'] },
  { forms: ['favor', 'assignment', 'instruction', 'polite'], features: ['isAnswered', 'isConcreteVerb'] },
  { forms: ['call', 'need', 'neededHelper'], features: ['isAcceptedAtOnce', 'isConcreteVerb'] },
  { forms: ['bareCall'], features: ['isAcceptedAtOnce', 'isConcreteVerb', 'hasQuestionMark'] },
];

/** Tells whether the wording makes an act a task, whatever the rest of the conversation is like. */
function isClearTask(form, { shared, specific }) {
  const hasFeature = (name) => shared[name] ?? specific[name];
  const isMatch = ({ forms, features, exception }) =>
    forms.includes(form) && features.every(hasFeature) && !(exception && hasFeature(exception));
  return CLEAR_WORDINGS.some(isMatch) && !DOUBTS.some(hasFeature);
}

/** Sets how likely `act` is to state a task. Rules settle the clear cases, and the model weighs the others. */
export function scoreAct(context, act) {
  const features = getActFeatures(context, act);
  act.isClear = isClearTask(act.form, features);
  const score = context.model.score('act', act, features);
  act.modelScore = score;
  act.score = act.isClear ? Math.max(score, CLEAR_TASK_SCORE) : score;
}
