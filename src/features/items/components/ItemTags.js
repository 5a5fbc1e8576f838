import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Tag, TagRow } from '../../../components/ui';
import { useFormatters } from '../../../i18n/use-formatters';
import { getAssigneeKind } from '../assignees';
import { isLongPastDue, isPastDue } from '../item-dates';

const ASSIGNEE_ICONS = { self: User, other: User, everyone: Users, nobody: CircleQuestionMark };
const CHANGE_ICONS = { new: Sparkles, changed: RefreshCw };

export function ItemTags({ item, selfSender, now }) {
  const { t } = useTranslation('items');
  const isTodo = item.type === 'todo';
  if (!isTodo && !item.cancelled && !item.change) return null;

  return (
    <TagRow className="mt-1">
      {isTodo && <AssigneeTag todo={item} selfSender={selfSender} />}
      {item.dueAt !== null && <DueDateTag todo={item} now={now} />}
      {item.cancelled && <Tag icon={CalendarX} label={t('cancelled')} tone="danger" />}
      {item.change !== null && <Tag icon={CHANGE_ICONS[item.change]} label={t(`changes.${item.change}`)} tone="soft" />}
    </TagRow>
  );
}

function AssigneeTag({ todo, selfSender }) {
  const { t } = useTranslation('items');
  const kind = getAssigneeKind(todo, selfSender);
  const label = kind === 'other' ? todo.assignee : t(`assignees.${kind}`);
  return <Tag icon={ASSIGNEE_ICONS[kind]} label={label} tone={kind === 'self' && !todo.done ? 'accent' : 'neutral'} />;
}

function DueDateTag({ todo, now }) {
  const { t } = useTranslation('items');
  const { formatRelativeDayTime } = useFormatters();
  const isOverdue = !todo.done && isPastDue(todo, now) && !isLongPastDue(todo, now);
  if (!isOverdue) return <Tag icon={Clock} label={formatRelativeDayTime(todo.dueAt)} />;

  const date = formatRelativeDayTime(todo.dueAt, { isMidSentence: true });
  return <Tag icon={Clock} label={t('overdue', { date })} tone="danger" />;
}
