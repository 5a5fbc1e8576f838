import * as en from '../../languages/en/todo-title.js';
import * as he from '../../languages/he/todo-title.js';

/** Returns the verbs and the rewriting functions for titles in `language`. */
export const getTitleRules = (language) => (language === 'he' ? he : en);
