import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';

/** Returns the local date `dayOffset` days from today in the date-fns `pattern`. */
export function formatDayOffset(dayOffset, pattern) {
  return format(addDays(new Date(), dayOffset), pattern);
}

/** Returns Android export lines for `[sender, text]` pairs, a minute apart from 08:00, `dayOffset` days from today. */
export function buildExportText(lines, dayOffset = -1) {
  const startDate = set(addDays(new Date(), dayOffset), { hours: 8, minutes: 0 });
  const formatHeader = (index) => format(addMinutes(startDate, index), 'dd/MM/yyyy, HH:mm');
  return lines.map(([sender, text], index) => `${formatHeader(index)} - ${sender}: ${text}\n`).join('');
}

export function buildExportFile(title, content) {
  return { name: `WhatsApp Chat with ${title}.txt`, content };
}
