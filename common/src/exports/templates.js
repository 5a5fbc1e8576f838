const SYNTAX_CHARACTERS = /[\\^$.*+?()[\]{}|]/g;
/** Bounded, so that a template with several wildcards cannot backtrack through a huge line. */
const WILDCARD = '(.{0,200}?)';

export function escapeRegExp(text) {
  return text.replace(SYNTAX_CHARACTERS, '\\$&');
}

/** Returns the source of a regular expression for any of `templates`, in which `*` captures text within one line. */
export function joinTemplates(templates) {
  return `(?:${templates.map((template) => template.split('*').map(escapeRegExp).join(WILDCARD)).join('|')})`;
}

/** Returns a regular expression for a whole text that equals one of `templates`, with or without a full stop. */
export function compileTemplates(templates) {
  return new RegExp(`^${joinTemplates(templates)}\\.?$`);
}
