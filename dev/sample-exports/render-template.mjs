// A template message is `DAY_OFFSET HH:MM Sender: text`, and may continue on the following lines.
// Offsets count days from today. The text may contain these placeholders:
//   {weekday+2}  the weekday's name; unambiguous only for a day one to six days after the message
//   {date+9}     the day and month
//   {workday+9}  the weekday, day and month of the first working day at or after the offset
//   {media}      the export format's placeholder for an omitted photo
const MESSAGE_SEPARATOR = /\n(?=-\d+ \d\d:\d\d )/;
const MESSAGE_PATTERN = /^(?<dayOffset>-\d+) (?<hours>\d\d):(?<minutes>\d\d) (?<body>.+)$/s;
const DATE_PLACEHOLDER_PATTERN = /\{(weekday|date|workday)([+-]\d+)\}/g;

const SUNDAY = 0;
const FRIDAY = 5;
const SATURDAY = 6;

const CALENDAR_BY_LOCALE = {
  'en-GB': { monthStyle: 'long', weekendDays: [SATURDAY, SUNDAY] },
  'en-US': { monthStyle: 'long', weekendDays: [SATURDAY, SUNDAY] },
  'he-IL': { monthStyle: 'numeric', weekendDays: [FRIDAY, SATURDAY] },
};

function addDays(date, dayCount) {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayCount);
}

function formatWeekday(date, locale) {
  return date.toLocaleDateString(locale, { weekday: 'long' });
}

function formatDate(date, locale) {
  return date.toLocaleDateString(locale, { day: 'numeric', month: CALENDAR_BY_LOCALE[locale].monthStyle });
}

function formatWorkday(date, locale) {
  if (CALENDAR_BY_LOCALE[locale].weekendDays.includes(date.getDay())) return formatWorkday(addDays(date, 1), locale);
  return `${formatWeekday(date, locale)} ${formatDate(date, locale)}`;
}

const FORMATTER_BY_PLACEHOLDER = { weekday: formatWeekday, date: formatDate, workday: formatWorkday };

function replacePlaceholders(text, format, now) {
  return text
    .replaceAll('{media}', format.mediaPlaceholder)
    .replace(DATE_PLACEHOLDER_PATTERN, (_placeholder, name, dayOffset) =>
      FORMATTER_BY_PLACEHOLDER[name](addDays(now, Number(dayOffset)), format.locale),
    );
}

function parseMessage(templateMessage, now) {
  const { dayOffset, hours, minutes, body } = templateMessage.match(MESSAGE_PATTERN).groups;
  const sentAt = addDays(now, Number(dayOffset));
  sentAt.setHours(Number(hours), Number(minutes));
  return { sentAt, body };
}

/** Returns the export text of `template` in `format`, dated relative to `now` in the local time zone. */
export function renderTemplate(template, { title, format, now }) {
  const templateMessages = template.trim().split(MESSAGE_SEPARATOR);
  const messages = templateMessages.map((templateMessage) => parseMessage(templateMessage, now));
  const notice = { sentAt: messages[0].sentAt, body: format.formatNotice(title) };
  return [notice, ...messages]
    .map(({ sentAt, body }) => format.formatHeader(sentAt) + replacePlaceholders(body, format, now) + format.lineEnding)
    .join('');
}
