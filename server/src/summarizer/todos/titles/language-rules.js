import * as en from '../../languages/en/todo-title.js';
import * as he from '../../languages/he/todo-title.js';

/** The verbs and the rewriting functions of titles, by language. */
export const TITLE_RULES = { en, he };
