const REGION_SUBTAG = /-([A-Z]{2}|\d{3})(?:-|$)/;

/** @returns {'rtl' | 'ltr'} */
export function getLanguageDirection(language) {
  return language === 'he' ? 'rtl' : 'ltr';
}

/** @param {'system' | 'he' | 'en'} languageSetting */
export function resolveLanguage(languageSetting, deviceLocale) {
  return languageSetting === 'system' ? deviceLocale.getSystemLanguage() : languageSetting;
}

/** Combines the app's language with the phone's region: English on an Israeli phone is `en-IL`, with day-first dates. */
export function buildLocaleTag(language, deviceLanguageTag) {
  const region = deviceLanguageTag.match(REGION_SUBTAG)?.[1];
  return region ? `${language}-${region}` : language;
}
