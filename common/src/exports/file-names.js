import { collapseWhiteSpace, removeBidiControls, sanitizeText } from '../text.js';

/** Each captures the group name. Mail and download tools turn a leading direction mark into `_` or U+FFFD. */
const TITLE_PATTERNS = [
  /^WhatsApp Chat (?:with|[-–]) (.+)$/i,
  /^[_\ufffd ]*צ['׳’_]?אט (?:ב[-־]?|של )?WhatsApp עם (.+)$/i,
  /^WhatsApp[- ]Chat (?:mit|met) (.+)$/i,
  /^Chat (?:de |di )?WhatsApp (?:con|dengan) (.+)$/i,
  /^Discussion WhatsApp avec (.+)$/i,
  /^Conversa (?:do|no) WhatsApp com (.+)$/i,
  /^Чат WhatsApp с (?:контактом )?(.+)$/i,
  /^[_\ufffd ]*دردشة (?:في )?(?:واتساب|WhatsApp) مع (.+)$/i,
];
const COPY_NUMBER_AND_EXTENSION = /(?: ?\(\d{1,2}\))?(?:\.txt)?(?:\.zip)?$/i;
const IOS_ENTRY_NAME = /^_chat\b/;
const TEXT_EXTENSION = /\.txt$/i;

/** Returns the group name in an export's file name, or null if the name follows no known pattern. */
export function getTitleFromFileName(fileName) {
  const cleanName = collapseWhiteSpace(removeBidiControls(sanitizeText(getBaseName(fileName))));
  const stem = cleanName.replace(COPY_NUMBER_AND_EXTENSION, '');
  const pattern = TITLE_PATTERNS.find((candidate) => candidate.test(stem));
  return pattern ? pattern.exec(stem)[1] : null;
}

/** Returns the name of the zip entry that holds the chat, or null when there is no single such entry. */
export function selectChatEntryName(entryNames) {
  const textNames = entryNames.filter((name) => TEXT_EXTENSION.test(name) && !isMacMetadata(name));
  // An export with media also holds the text documents that members sent, which can be other exports.
  const candidateLists = [
    textNames,
    textNames.filter((name) => IOS_ENTRY_NAME.test(getBaseName(name))),
    textNames.filter((name) => getTitleFromFileName(name) !== null),
  ];
  return candidateLists.find((names) => names.length === 1)?.[0] ?? null;
}

function isMacMetadata(entryName) {
  return entryName.startsWith('__MACOSX/') || getBaseName(entryName).startsWith('._');
}

function getBaseName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}
