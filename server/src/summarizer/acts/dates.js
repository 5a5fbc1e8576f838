/** Bounds the work for a sentence that is a long run of dates. */
const MAX_DATE_COUNT = 12;
/** A holiday further off than this is more likely the last one than the next: "we went there at Easter". */
const MAX_HOLIDAY_LEAD_DAYS = 45;

function isDueDate({ dayNumber, kind, isDeadline, isRejected }, message) {
  const leadDays = dayNumber - message.dayNumber;
  return !isRejected && leadDays >= 0 && (kind !== 'holiday' || isDeadline || leadDays <= MAX_HOLIDAY_LEAD_DAYS);
}

const filterDueDates = (dates, message) => dates.slice(0, MAX_DATE_COUNT).filter((date) => isDueDate(date, message));

/** Returns those of the `dates` of `message` that are neither past nor being replaced. */
export function selectDueDates(dates, message) {
  const areAllDue = dates.length === 0 || (dates.length === 1 && isDueDate(dates[0], message));
  return areAllDue ? dates : filterDueDates(dates, message);
}

/** Returns the due dates of a sentence or clause. */
export const listDueDates = ({ dates, message }) => selectDueDates(dates, message);

export const isDeadline = (date) => date.isDeadline;

export function findDeadline(span) {
  return span.dates.length > 0 ? listDueDates(span).find(isDeadline) : undefined;
}
