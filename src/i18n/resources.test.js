import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import openApiDocument from '../../server/openapi.json';
import { listKeyUsages } from '../../test/support/translation-usage';
import { resources } from './resources';

const PLURAL_SUFFIX = /_(one|two|other)$/;
const PLURAL_FORMS = { en: ['one', 'other'], he: ['one', 'two', 'other'] };
const PLACEHOLDERS = /\{\{(\w+)[^}]*\}\}/g;
/** File extensions, and the name by which an English speaker finds their language. */
const ALLOWED_LATIN_WORDS = /\b(?:txt|zip|ics|English)\b/g;

function flattenStrings(node, prefix) {
  if (typeof node === 'string') return [[prefix, node]];
  return Object.entries(node).flatMap(([name, child]) =>
    flattenStrings(child, prefix.endsWith(':') ? prefix + name : `${prefix}.${name}`),
  );
}

function getStrings(language) {
  return new Map(
    Object.entries(resources[language]).flatMap(([namespace, node]) => flattenStrings(node, `${namespace}:`)),
  );
}

function listKeys(language) {
  return [...new Set([...getStrings(language).keys()].map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function listPlaceholders(text) {
  return Array.from(text.matchAll(PLACEHOLDERS), ([, name]) => name)
    .filter((name) => name !== 'count')
    .sort();
}

const keyUsages = listKeyUsages();

test.each(['en', 'he'])('loads every file of locales/%s', (language) => {
  const fileNames = readdirSync(join(__dirname, '../../locales', language));

  expect(Object.keys(resources[language]).map((namespace) => `${namespace}.json`)).toEqual(fileNames);
});

test('Hebrew and English have the same keys', () => {
  expect(listKeys('he')).toEqual(listKeys('en'));
});

test.each(['en', 'he'])('every plural key has all forms of %s', (language) => {
  const strings = getStrings(language);
  const pluralKeys = [...getStrings('en').keys(), ...getStrings('he').keys()].filter((key) => PLURAL_SUFFIX.test(key));

  const expectedKeys = pluralKeys.flatMap((key) =>
    PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
  );

  expect(expectedKeys.filter((key) => !strings.has(key))).toEqual([]);
});

test('both languages interpolate the same values', () => {
  const hebrewStrings = getStrings('he');
  // A singular form may spell its values out.
  const englishStrings = [...getStrings('en')].filter(([key]) => !key.endsWith('_one'));

  const mismatches = englishStrings.filter(
    ([key, text]) => listPlaceholders(text).join() !== listPlaceholders(hebrewStrings.get(key)).join(),
  );

  expect(mismatches).toEqual([]);
});

test('every key that the source translates exists', () => {
  const keys = listKeys('en');

  const missingUsages = keyUsages.filter(
    (usage) => usage.isTranslated && !keys.some((key) => usage.keyPattern.test(key)),
  );

  expect(missingUsages).toEqual([]);
});

test('every key is used in the source', () => {
  const unusedKeys = listKeys('en').filter((key) => !keyUsages.some((usage) => usage.keyPattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

test('every error code of the API has a message', () => {
  const errorCodes = openApiDocument.components.schemas.ApiError.properties.code.enum;

  expect(errorCodes.filter((code) => !(code in resources.en.errors))).toEqual([]);
});

test('Hebrew strings contain no English', () => {
  const hasLatinLetter = (text) => /[a-z]/i.test(text.replace(PLACEHOLDERS, '').replace(ALLOWED_LATIN_WORDS, ''));

  expect([...getStrings('he')].filter(([, text]) => hasLatinLetter(text))).toEqual([]);
});
