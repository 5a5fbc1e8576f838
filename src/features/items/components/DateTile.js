import CalendarOff from 'lucide-react-native/icons/calendar-off';

import { Text, Tile } from '../../../components/ui';
import { useFormatters } from '../../../i18n/use-formatters';
import { getDayOffset, isPastEvent } from '../item-dates';

export function DateTile({ event, now }) {
  const { formatDayOfMonth, formatMonth } = useFormatters();
  if (event.startAt === null) return <Tile icon={CalendarOff} />;

  const isInactive = event.cancelled || isPastEvent(event, now);
  const isToday = !isInactive && getDayOffset(event.startAt, now) <= 0;
  return (
    <Tile tone={isToday ? 'soft' : 'neutral'}>
      <Text variant="heading" align="center" color={isInactive ? 'textMuted' : 'text'}>
        {formatDayOfMonth(event.startAt)}
      </Text>
      <Text variant="tag" align="center" color="textMuted">
        {formatMonth(event.startAt)}
      </Text>
    </Tile>
  );
}
