import { ATTRIBUTED_EVENT_CANCELLATIONS, EVENT_CANCELLATIONS, EXPORTING_MEMBER } from './notice-templates.js';
import { normalizeSender } from './senders.js';
import { compileTemplates, getWildcardValues } from './templates.js';

const CANCELLATION = compileTemplates(EVENT_CANCELLATIONS);
const ATTRIBUTED_CANCELLATION = compileTemplates(ATTRIBUTED_EVENT_CANCELLATIONS);

export function hasCancellationWording(text) {
  return CANCELLATION.test(text) || ATTRIBUTED_CANCELLATION.test(text);
}

/** Returns the event's name if the message is WhatsApp's notice that an event was cancelled, else null. */
export function getCancelledEventName({ sender, text }) {
  const [name] = getWildcardValues(CANCELLATION, text);
  if (name) return name;
  // Members type sentences of this form too, but not with themselves in the third person.
  const [actor, attributedName] = getWildcardValues(ATTRIBUTED_CANCELLATION, text);
  if (!attributedName) return null;
  return actor === EXPORTING_MEMBER || normalizeSender(actor) === sender ? attributedName : null;
}
