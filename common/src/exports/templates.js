const SYNTAX_CHARACTERS = /[\\^$.*+?()[\]{}|]/g;
/** Bounded, so that a template with several wildcards cannot backtrack through a huge line. */
const WILDCARD = '.{0,200}?';

export function escapeRegExp(text) {
  return text.replace(SYNTAX_CHARACTERS, '\\$&');
}

/** Android writes straight quotation marks, and iOS curly ones. */
function convertLiteral(text) {
  return escapeRegExp(text).replaceAll('"', '["“”]').replaceAll("'", "['’]");
}

/** Returns the source of a regular expression for any of `templates`, in which `*` matches text within one line. */
export function joinTemplates(templates, wildcard = WILDCARD) {
  return `(?:${templates.map((template) => template.split('*').map(convertLiteral).join(wildcard)).join('|')})`;
}

/** Returns a regular expression for a whole text that equals one of `templates`, with or without a full stop. */
export function compileTemplates(templates) {
  return new RegExp(`^${joinTemplates(templates, `(${WILDCARD})`)}\\.?$`);
}

/** Returns what the wildcards of a result of `compileTemplates` match in `text`, or [] if no template matches. */
export function getWildcardValues(pattern, text) {
  return pattern.exec(text)?.slice(1).filter(Boolean) ?? [];
}
