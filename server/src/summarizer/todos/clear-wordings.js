import { appendToGroup } from '../text/collections.js';

/** Features of which any one makes an act unclear, so that the model weighs it. */
// prettier-ignore
const DOUBTS = [
  'isHypothetical', 'isJoke', 'isAdvert', 'isAdvice', 'followsAdviceRequest', 'isDismissed', 'isImmediate', 'isPrivate',
  'isOptional', 'isExcuse', 'thanksOthers',
];

const GROUP_IMPERATIVES = ['imperative', 'pluralImperative', 'groupPlan'];
const GROUP_REQUESTS = ['polite', 'everyone', 'pluralImperative'];
const NEEDS = ['need', 'neededThing', 'neededHelper', 'requirement'];

/**
 * An act is clearly a task if it has one of the `forms` of a row, all of its `features`, its `verb` category (if given),
 * and not its `exception`.
 */
// prettier-ignore
const CLEAR_WORDINGS = [
  // "Please sign the form", "I'll order the cake", "Tom, could you book the hall?", "Who's getting the card?"
  { forms: ['call', 'everyone', 'polite', 'assignment', 'promise', 'claim', 'responsibility'], features: ['hasTaskNoun'], exception: 'isVagueOrEvent' },
  { forms: GROUP_IMPERATIVES, features: ['hasTaskNoun', 'isPolite'], exception: 'isUnaddressed' },
  { forms: ['favor'], features: ['hasTaskNoun', 'hasAddressee'], exception: 'isVagueOrEvent' },
  { forms: ['assignment'], features: ['hasDefiniteObject', 'isConcreteVerb'], exception: 'announcesEvent' },
  { forms: ['call'], features: ['seeksVolunteer', 'isConcreteVerb'], exception: 'announcesEvent' },
  { forms: ['call'], features: ['precedesCall'] },
  { forms: ['need', 'requirement'], features: ['hasCall', 'isConcreteVerb'] },
  { forms: ['missingThing', 'neededThing'], features: ['hasCall', 'hasTaskNoun'] },
  { forms: ['call'], features: ['hasQuestionMark', 'isErrandVerb'], exception: 'isVagueOrEvent' },
  { forms: ['bareCall'], features: ['hasTaskNoun', 'isErrandVerb', 'hasQuestionMark'] },

  // "We're bringing chairs", "I'll make a flag for the parade", "They'll need a raincoat"
  { forms: ['offer', 'plan', 'jointPlan', 'memberPlan', 'groupPlan', 'need'], features: ['hasTaskNoun', 'isSupplyingVerb'], exception: 'isVagueOrEvent' },
  { forms: ['promise', 'offer', 'plan'], features: ['namesEvent', 'isSupplyingVerb'], exception: 'isVagueOrEvent' },
  { forms: ['promise', 'offer'], features: ['isNearEvent', 'followsRequest', 'isSupplyingVerb'], exception: 'isVagueOrEvent' },
  { forms: ['offer'], features: ['isNearEvent', 'isErrandVerb', 'hasTaskNoun'], exception: 'isVagueOrEvent' },
  { forms: ['offer'], features: ['hasDefiniteObject', 'isErrandVerb', 'hasTaskNoun'], exception: 'isVagueOrEvent' },
  { forms: ['polite', 'everyone'], features: ['isNearEvent', 'isConcreteVerb'], exception: 'isVagueOrEvent' },
  { forms: ['neededThing'], features: ['isNearEvent', 'isForEveryone', 'hasTaskNoun'] },
  { forms: ['neededThing'], features: ['namesEvent', 'isForEveryone', 'hasTaskNoun'] },
  { forms: ['neededHelper'], features: ['isNearEvent', 'isConcreteVerb'] },

  // "I have a gazebo, will bring it", "I'm doing the salad", "Tom books the hall. Dana orders the cake"
  { forms: ['promise'], features: ['offersOwnThing'] },
  { forms: ['promise'], features: ['suppliesNamedThing', 'hasKnownNoun'], exception: 'announcesEvent' },
  { forms: ['plan', 'tersePlan'], features: ['isNearEvent', 'followsCommitment', 'isErrandVerb', 'hasTaskNoun'], exception: 'isVagueOrEvent' },
  { forms: ['memberPlan', 'assignment'], features: ['isAmongAssignments', 'isConcreteVerb'], exception: 'isVagueOrEvent' },

  // "Kids need a hat tomorrow", "Everyone: check heads tonight"
  { forms: [...NEEDS, 'bareCall', 'offer', 'polite', 'everyone'], features: ['hasTaskNoun', 'hasLaterDate'], exception: 'announcesEvent' },
  { forms: ['need', 'offer', 'plan'], features: ['hasLaterDate', 'isConcreteVerb'], exception: 'isVagueOrEvent' },
  { forms: ['neededHelper', 'responsibility'], features: ['hasLaterDate'] },
  { forms: ['polite'], features: ['hasLaterDate'], exception: 'isVagueOrEvent' },
  { forms: ['polite', 'assignment'], features: ['hasNearbyDate', 'isConcreteVerb'], exception: 'announcesEvent' },
  { forms: ['favor'], features: ['hasLaterDate', 'hasAddressee', 'isConcreteVerb'] },
  { forms: ['everyone'], features: ['hasLaterDate'], verb: 'bring' },
  { forms: ['imperative'], features: ['hasNearbyDate', 'hasTaskNoun'], verb: 'bring', exception: 'followsQuestion' },
  { forms: ['imperative'], features: ['hasLaterDate', 'isSupplyingVerb'], exception: 'announcesEvent' },
  { forms: ['promise'], features: ['hasLaterDate', 'isConcreteVerb'], exception: 'isJoint' },
  { forms: ['pluralImperative'], features: ['hasLaterDate', 'isErrandVerb'], exception: 'followsQuestion' },
  { forms: ['tersePlan'], features: ['hasLaterDate', 'isConcreteVerb', 'hasTaskNoun'], exception: 'isVagueOrEvent' },
  { forms: ['plan', 'tersePlan'], features: ['suppliesNamedThing', 'hasDefiniteObject', 'hasNearbyDate'], exception: 'announcesEvent' },
  { forms: ['plan', 'need'], features: ['hasTaskNoun', 'hasNearbyDate'], exception: 'isVagueOrEvent' },
  { forms: ['requirement', 'groupPlan'], features: ['isForEveryone', 'followsDate', 'hasKnownNoun'] },
  { forms: ['requirement'], features: ['isPolite', 'followsDate'] },
  { forms: GROUP_IMPERATIVES, features: ['isForEveryone', 'hasTaskNoun'], verb: 'bring', exception: 'followsQuestion' },
  { forms: ['imperative'], features: ['isReminder', 'hasTaskNoun', 'hasNearbyDate'] },
  { forms: GROUP_IMPERATIVES, features: ['isForEveryone', 'hasNearbyDate', 'hasTaskNoun'], exception: 'followsQuestion' },
  { forms: GROUP_IMPERATIVES, features: ['isForEveryone', 'hasNearbyDate', 'isConcreteVerb', 'isByOrganizer'], exception: 'followsQuestion' },

  // "…by Friday"
  { forms: ['polite', 'delivery'], features: ['hasDeadline'] },
  { forms: ['call', 'everyone', 'assignment', 'favor', 'promise', 'invitation'], features: ['hasDeadline', 'isConcreteVerb'] },
  { forms: [...NEEDS, ...GROUP_IMPERATIVES, 'deadline'], features: ['hasDeadline', 'isPolite'] },
  { forms: [...NEEDS, ...GROUP_IMPERATIVES, 'everyone'], features: ['hasDeadline', 'isForEveryone'] },
  { forms: [...NEEDS, 'pluralImperative'], features: ['hasNearbyDeadline', 'hasTaskNoun'], exception: 'followsQuestion' },
  { forms: ['pluralImperative'], features: ['hasNearbyDeadline', 'isSupplyingVerb'], exception: 'followsQuestion' },
  { forms: GROUP_IMPERATIVES, features: ['hasDeadline'], verb: 'contact', exception: 'followsQuestion' },
  { forms: ['promise'], features: ['hasDeadline', 'hasTaskNoun'] },
  { forms: ['imperative', 'duty'], features: ['hasDeadline', 'hasTaskNoun', 'isConcreteVerb'], exception: 'followsQuestion' },
  { forms: ['deadline'], features: ['hasTaskNoun', 'isForEveryone'] },
  { forms: ['deadline'], features: ['opensWithTaskNoun'], exception: 'announcesEvent' },

  // "Registration closes Thursday"
  { forms: ['closingDate'], features: [] },

  // "£8 each to my Monzo", "Venmo me $20 by Friday", "Forms to me by Monday"
  { forms: ['payment', ...GROUP_IMPERATIVES], features: ['isPayment', 'isForSender'] },
  { forms: ['payment'], features: ['isPayment', 'isForEveryone'] },
  { forms: ['payment'], features: ['isPayment', 'isPolite'] },
  { forms: ['payment'], features: ['isPayment', 'hasAddressee'] },
  { forms: ['payment', ...GROUP_IMPERATIVES], features: ['isPayment', 'hasNearbyDeadline'] },
  { forms: ['pluralImperative', 'deadline'], features: ['isForSender', 'hasTaskNoun'], exception: 'followsQuestion' },

  // "Please move your cars", "Everyone needs to pay $50", "Please RSVP"
  { forms: ['polite', 'everyone'], features: ['isInShortChat'], verb: 'register' },
  { forms: ['polite', 'everyone'], features: ['isInShortChat'], verb: 'pay' },
  { forms: GROUP_IMPERATIVES, features: ['isInShortChat', 'isPolite'], verb: 'register' },
  { forms: ['pluralImperative'], features: ['isInShortChat', 'hasTaskNoun'], verb: 'register', exception: 'followsQuestion' },
  { forms: ['polite', 'everyone'], features: ['isInShortChat', 'isConcreteVerb'], exception: 'isVagueOrEvent' },
  { forms: ['assignment', 'instruction', 'favor', ...GROUP_IMPERATIVES], features: ['isInShortChat', 'isPayment'] },
  { forms: ['need'], features: ['isInShortChat'], verb: 'register', exception: 'isVagueOrEvent' },
  { forms: ['imperative'], features: ['isInShortChat', 'hasNearbyDate', 'hasQuantity'], verb: 'bring' },
  { forms: ['imperative'], features: ['isInShortChat', 'hasLaterDate'], verb: 'check', exception: 'isAnaphoric' },

  // "I'll talk to the teacher", "I'll report it to the council", "אעביר לך הערב"
  { forms: ['promise'], features: ['isInShortChat'], verb: 'contact', exception: 'isVagueOrEvent' },
  { forms: ['promise'], features: ['isInShortChat'], verb: 'prepare', exception: 'isVagueOrEvent' },
  { forms: ['promise'], features: ['isInShortChat', 'hasTaskNoun', 'isConcreteVerb'], exception: 'announcesEvent' },
  { forms: ['promise'], features: ['isInShortChat', 'hasNearbyDate'], verb: 'pay' },

  // "את הבשר אני מביא"
  { forms: ['promise', 'plan'], features: ['hasFrontedObject', 'isErrandVerb'] },

  // "The gate is stuck" "I'll deal with it"
  { forms: ['promise'], features: ['followsFault', 'isConcreteVerb'] },

  // "We're short of plates" "I'll bring some"
  { forms: ['missingThing', 'neededThing'], features: ['isInShortChat', 'isAccepted', 'hasTaskNoun'] },

  // "1. Book the bus"
  { forms: [...NEEDS, 'imperative'], features: ['isListItem', 'isConcreteVerb'] },
  { forms: ['neededThing'], features: ['isListItem', 'hasTaskNoun'] },

  // "Tom, can you drive?" "Sure", "Any news, Mo?" "Calling him today"
  { forms: ['favor', 'assignment', 'instruction', 'polite'], features: ['isAnswered', 'isConcreteVerb'] },
  { forms: ['imperative', 'memberPlan'], features: ['isAnswered', 'isConcreteVerb', 'hasKnownNoun'] },
  { forms: ['call', 'need', 'neededHelper'], features: ['isAcceptedAtOnce', 'isConcreteVerb'] },
  { forms: ['offer'], features: ['isApproved', 'hasTaskNoun', 'isErrandVerb'] },
  { forms: ['offer'], features: ['isApprovedProposal', 'isConcreteVerb'] },
  { forms: ['need'], features: ['isAcceptedAtOnce', 'hasTaskNoun'] },
  { forms: ['bareCall'], features: ['isAcceptedAtOnce', 'isConcreteVerb', 'hasQuestionMark'] },
  { forms: ['promise', 'offer', 'plan', 'jointPlan'], features: ['repeatsRequestedVerb', 'followsRequest', 'isConcreteVerb'] },
  { forms: ['promise', 'plan', 'tersePlan', 'imperative'], features: ['isReportedLater', 'isSupplyingVerb'] },
  { forms: ['promise', 'plan', 'tersePlan'], features: ['isAddressed', 'hasNearbyDate', 'isConcreteVerb'] },
];

/** Wordings that small talk hardly ever has, so that their task needs no later message to confirm it. */
// prettier-ignore
const CERTAIN_WORDINGS = [
  // "Please label all clothing", "Please sign up for a slot", "מלאו בבקשה את הטופס"
  { forms: GROUP_REQUESTS, features: ['isPolite', 'hasKnownNoun', 'isConcreteVerb'], exception: 'isVagueOrEvent' },
  { forms: GROUP_REQUESTS, features: ['isPolite'], verb: 'register', exception: 'isVagueOrEvent' },
  { forms: ['polite'], features: ['isPolite', 'hasNearbyDate', 'isConcreteVerb'], exception: 'announcesEvent' },
  { forms: ['missingThing'], features: ['isPolite', 'hasTaskNoun'] },

  // "Don't forget a hat tomorrow", "Please RSVP by Monday", "מחר להביא מחברת", "הצביעו עד הערב"
  { forms: ['polite'], features: ['hasLaterDate'], exception: 'isVagueOrEvent' },
  { forms: ['polite'], features: ['hasDeadline'] },
  { forms: GROUP_IMPERATIVES, features: ['hasLaterDate'], verb: 'bring', exception: 'isVagueOrEvent' },
  { forms: ['pluralImperative'], features: ['hasDeadline'], verb: 'register', exception: 'followsQuestion' },
  { forms: ['pluralImperative'], features: ['hasDeadline'], verb: 'contact', exception: 'followsQuestion' },
  { forms: ['need', 'requirement'], features: ['hasDeadline'], verb: 'send', exception: 'isVagueOrEvent' },

  // "Remember to pay for the trip", "Venmo me $20", "אוספים 30 שקל לילד למתנה"
  { forms: ['polite'], features: ['isPayment'], exception: 'isAnaphoric' },
  { forms: GROUP_IMPERATIVES, features: ['isPayment', 'isForSender', 'hasQuantity'] },
  { forms: ['payment'], features: ['isPayment', 'isForEveryone', 'hasTaskNoun'] },

  // "Tom will order the pizza", "Tom is in charge of the games", "Tom is bringing the drinks"
  { forms: ['assignment', 'polite'], features: ['hasAddressee', 'hasTaskNoun'], exception: 'isVagueOrEvent' },
  { forms: ['assignment'], features: ['hasAddressee'], verb: 'handle', exception: 'isConcreteVerb' },
  { forms: ['memberPlan'], features: ['hasDefiniteObject', 'hasTaskNoun', 'isSupplyingVerb'], exception: 'isVagueOrEvent' },

  // "Can someone call the council?", "We need to book the hall" "On it", "Tom, can you get milk?" "OK"
  { forms: ['call'], features: ['hasTaskNoun', 'hasDefiniteObject'], exception: 'isVagueOrEvent' },
  { forms: ['need'], features: ['isAcceptedAtOnce', 'hasTaskNoun'], exception: 'isVagueOrEvent' },
  { forms: ['need'], features: ['isAccepted', 'hasTaskNoun', 'hasDefiniteObject'], exception: 'isVagueOrEvent' },
  { forms: ['neededHelper'], features: ['isAcceptedAtOnce'], exception: 'isAnaphoric' },
  { forms: ['favor'], features: ['isAnswered', 'hasTaskNoun'], exception: 'isVagueOrEvent' },

  // "I'll call the plumber", "I'll email the landlord", "אני אקנה את המתנה", "אשלם מחר"
  { forms: ['promise'], features: ['hasTaskNoun'], verb: 'contact', exception: 'isVagueOrEvent' },
  { forms: ['promise'], features: ['hasTaskNoun'], verb: 'book', exception: 'isVagueOrEvent' },
  { forms: ['promise'], features: ['hasDefiniteObject'], verb: 'book', exception: 'isVagueOrEvent' },
  { forms: ['promise'], features: ['hasTaskNoun', 'hasDefiniteObject'], verb: 'send' },
  { forms: ['promise'], features: ['hasTaskNoun', 'hasDefiniteObject'], verb: 'buy' },
  { forms: ['promise'], features: ['hasLaterDate'], verb: 'pay', exception: 'isJoint' },
];

/** The certain wordings of each form come first, so that the first match is the strongest. */
function indexWordingsByForm() {
  const wordingsByForm = new Map();
  for (const wording of [...CERTAIN_WORDINGS, ...CLEAR_WORDINGS]) {
    const { forms, features, verb = null, exception = null } = wording;
    const isCertain = CERTAIN_WORDINGS.includes(wording);
    for (const form of forms) appendToGroup(wordingsByForm, form, { features, verb, exception, isCertain });
  }
  return wordingsByForm;
}

const WORDINGS_BY_FORM = indexWordingsByForm();

const hasFeature = ({ shared, specific }, name) => shared[name] ?? specific[name];

function matchesWording(actFeatures, { features, verb, exception }) {
  if (verb !== null && verb !== actFeatures.shared.verb) return false;
  for (let index = 0; index < features.length; index++) if (!hasFeature(actFeatures, features[index])) return false;
  return exception === null || !hasFeature(actFeatures, exception);
}

/**
 * Returns the wording that makes an act with `form` and `features` a likely task, whatever the rest of the conversation
 * is like, or null. One that `isCertain` is enough to put the task in the digest.
 */
export function findClearWording(form, features) {
  const wording = WORDINGS_BY_FORM.get(form)?.find((other) => matchesWording(features, other));
  return wording && !DOUBTS.some((name) => hasFeature(features, name)) ? wording : null;
}
