import { buildExportFile, buildExportText, formatDayOffset } from './exports';

const PARTY_DATE = formatDayOffset(10, 'd/M/yyyy');
const MOVED_PARTY_DATE = formatDayOffset(12, 'd/M/yyyy');

/** Two exports of one chat. In the second, the party has moved to 18:30 on another day and a task was added. */
function buildExports(title, firstLines, addedLines) {
  const firstText = buildExportText(firstLines, -2);
  return {
    firstExport: buildExportFile(title, firstText),
    secondExport: buildExportFile(title, firstText + buildExportText(addedLines, -1)),
  };
}

export const REIMPORTED_CHATS = {
  en: {
    spaceName: 'School',
    editedTitle: 'Order a chocolate cake',
    keywords: { done: 'cups', pinned: 'Hadar Park', edited: 'cake', dismissed: 'balloons', added: 'invitations' },
    ...buildExports(
      'Class 3B parents',
      [
        ['Noa Bar', `The class party is on ${PARTY_DATE} at 17:00 in Hadar Park`],
        ['Dana Levi', 'Who can bring paper cups?'],
        ['Tom Adler', 'me'],
        ['Maya Cohen', "I'll order the cake"],
        ['Dana Levi', "I'll buy the balloons"],
      ],
      [
        ['Noa Bar', `The class party has moved to ${MOVED_PARTY_DATE} at 18:30`],
        ['Tom Adler', "I'll print the invitations"],
      ],
    ),
  },
  he: {
    spaceName: 'בית ספר',
    editedTitle: 'להזמין עוגה בלי אגוזים',
    keywords: { done: 'כוסות', pinned: 'פארק הדר', edited: 'עוגה', dismissed: 'בלונים', added: 'הזמנות' },
    ...buildExports(
      'הורי ג׳2',
      [
        ['נועה בר', `מסיבת הכיתה תתקיים ב-${PARTY_DATE} בשעה 17:00 בפארק הדר`],
        ['דנה לוי', 'מי יכול להביא כוסות?'],
        ['תום אדלר', 'אני'],
        ['מאיה כהן', 'אני אזמין עוגה'],
        ['דנה לוי', 'אני אקנה בלונים'],
      ],
      [
        ['נועה בר', `מסיבת הכיתה נדחתה ל-${MOVED_PARTY_DATE} בשעה 18:30`],
        ['תום אדלר', 'אני אדפיס הזמנות'],
      ],
    ),
  },
};
