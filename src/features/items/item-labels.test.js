import { buildItem } from '../../../test/build-item';
import { createI18n } from '../../i18n/create-i18n';
import { createFormatters } from '../../i18n/formatters';
import { formatItemCaption } from './item-labels';

const now = new Date(2027, 0, 13, 23, 59);
const i18n = createI18n('en');
const formatters = createFormatters({ i18n, localeTag: 'en-GB', uses24HourClock: true, today: now });

test.each([
  ['2027-01-14T00:30', /^Tomorrow 00:30$/],
  ['2027-01-22T10:00', /^Fri 10:00$/],
  ['2027-11-12T10:00', /^Fri,? 12 Nov 2027 10:00$/],
])('beside a date tile, the caption of an event at %s matches %s', (startAt, expectedCaption) => {
  const event = buildItem({ type: 'event', startAt });

  expect(formatItemCaption(event, { t: i18n.t, formatters, now, hasDateTile: true })).toMatch(expectedCaption);
});
