import { buildExportFile, buildExportText, formatDayOffset } from './exports';

export const PARTY_DAY_OFFSET = 10;

export const CLASS_CHAT = buildExportFile(
  'Class 3B parents',
  buildExportText([
    ['Noa Bar', `The class party is on ${formatDayOffset(PARTY_DAY_OFFSET, 'd MMMM')} at 17:00 in Hadar Park`],
    ['Dana Levi', 'Good morning!\nWho can bring paper cups?'],
    ['Tom Adler', 'me'],
    ['Maya Cohen', 'Lovely, thanks Tom'],
    ['Noa Bar', 'There will also be a museum trip, date to be confirmed'],
  ]),
);

export const BUILDING_CHAT = buildExportFile(
  'Maple Court',
  buildExportText([
    ['Ruth Gold', 'Sam, can you call the plumber?'],
    ['Sam Ortiz', 'Sure, will do'],
  ]),
);
