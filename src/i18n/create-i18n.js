// Hermes lacks Intl.PluralRules, without which i18next silently drops the Hebrew dual form.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { isolateText } from './bidi';
import { getLanguageDirection } from './languages';
import { resources } from './resources';

/** Returns an initialized i18next instance. `{{name, isolate}}` in a string bidi-isolates the value. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('isolate', (value, sentenceLanguage) =>
    isolateText(value, getLanguageDirection(sentenceLanguage)),
  );
  return i18n;
}
