import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gavel from 'lucide-react-native/icons/gavel';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';

/** The order of a digest's sections. */
export const ITEM_TYPES = ['event', 'todo', 'decision', 'question', 'topic'];

export const ITEM_TYPE_ICONS = {
  event: Calendar,
  todo: CircleCheck,
  decision: Gavel,
  question: MessageCircleQuestionMark,
  topic: MessagesSquare,
};

export function isEditable(item) {
  return item.type === 'event' || item.type === 'todo';
}

/** A row shows a topic's summary and a question's context. Other types show their whole `detail` only on Source. */
export function isDetailInRow(item) {
  return item.detail !== '' && (item.type === 'topic' || item.type === 'question');
}
