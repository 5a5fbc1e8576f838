/** Returns a function that gives the interface text of a key such as 'auth:email.label'. */
export function createTranslator(language) {
  return function translate(key) {
    const [namespace, path] = key.split(':');
    const strings = require(`../../locales/${language}/${namespace}.json`);
    const text = path.split('.').reduce((parent, name) => parent?.[name], strings);
    if (typeof text !== 'string') throw new Error(`key ${key} does not exist in language ${language}`);
    return text;
  };
}
