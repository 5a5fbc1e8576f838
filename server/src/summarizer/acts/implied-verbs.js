// The verbs of Actions whose message has none. A title chooses the word by `category`.
export const BRING = { category: 'bring' };
export const CONTACT = { category: 'contact' };
export const HANDLE = { category: 'handle' };
export const PAY = { category: 'pay' };
export const PREPARE = { category: 'prepare' };
export const SEND = { category: 'send' };
/** For an Action whose `tokens` describe the task without a verb. */
export const STATEMENT = { category: 'statement' };
