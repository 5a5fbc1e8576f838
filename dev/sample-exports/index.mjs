import { readFileSync } from 'node:fs';
import { ANDROID_ENGLISH, ANDROID_HEBREW, IOS_ENGLISH, IOS_HEBREW } from './export-formats.mjs';
import { renderTemplate } from './render-template.mjs';

const SELF_SENDER_BY_LANGUAGE = { en: 'Maya Cohen', he: 'מאיה כהן' };

// An unzipped iOS export is always named _chat.txt; its title is the sender of the encryption notice.
const SAMPLES = [
  {
    id: 'en-class-parents',
    title: 'Class 3B parents',
    fileName: 'WhatsApp Chat with Class 3B parents.txt',
    format: ANDROID_ENGLISH,
    language: 'en',
    spaceName: 'School',
    spaceEmoji: '🎒',
  },
  {
    id: 'en-building',
    title: 'Maple Court',
    fileName: '_chat.txt',
    format: IOS_ENGLISH,
    language: 'en',
    spaceName: 'Building',
    spaceEmoji: '🏢',
  },
  {
    id: 'en-family',
    title: 'Family',
    fileName: 'WhatsApp Chat with Family.txt',
    format: ANDROID_ENGLISH,
    language: 'en',
    spaceName: 'Family',
    spaceEmoji: '🏡',
  },
  {
    id: 'he-class-parents',
    title: 'הורי ג׳2',
    fileName: "צ'אט WhatsApp עם הורי ג׳2.txt",
    format: ANDROID_HEBREW,
    language: 'he',
    spaceName: 'בית ספר',
    spaceEmoji: '📚',
  },
  {
    id: 'he-building',
    title: 'ועד הבית',
    fileName: '_chat 2.txt',
    format: IOS_HEBREW,
    language: 'he',
    spaceName: 'הבניין',
    spaceEmoji: '🔑',
  },
];

/**
 * Returns fictional WhatsApp exports whose messages end on the day before `now` and whose events follow it.
 *
 * @param {Date} now
 * @returns {{ id: string, fileName: string, text: string, language: 'en' | 'he', spaceName: string,
 *   spaceEmoji: string, selfSender: string }[]}
 */
export function buildSampleExports(now) {
  return SAMPLES.map(({ title, format, ...sample }) => {
    const template = readFileSync(new URL(`templates/${sample.id}.txt`, import.meta.url), 'utf8');
    const text = renderTemplate(template, { title, format, now });
    return { ...sample, text, selfSender: SELF_SENDER_BY_LANGUAGE[sample.language] };
  });
}
