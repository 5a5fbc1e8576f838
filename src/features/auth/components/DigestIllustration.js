import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Clock from 'lucide-react-native/icons/clock';
import Pin from 'lucide-react-native/icons/pin';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card, CheckMark, Icon, Tag, TagRow, Text, UserText } from '../../../components/ui';
import { findRange } from '../../../i18n/text-segments';
import { useFormatters } from '../../../i18n/use-formatters';

const REQUEST_SENT_AT = '2026-01-01T08:12';
const REPLY_SENT_AT = '2026-01-01T08:31';
/** In a shorter window, the form would cover the to-do. */
const MIN_CONVERSATION_WINDOW_HEIGHT = 720;

/** Two chat messages, and the to-do that the app makes of them. */
export function DigestIllustration() {
  const { t } = useTranslation('auth');
  const { height } = useWindowDimensions();
  return (
    <View accessible role="img" aria-label={t('sample.description')} className="gap-2">
      {height >= MIN_CONVERSATION_WINDOW_HEIGHT && <SampleConversation />}
      <Card className="flex-row items-center gap-3 px-4 py-3.5">
        <CheckMark isChecked={false} />
        <View className="flex-1 gap-1.5">
          <Text variant="row">{t('sample.todo')}</Text>
          <TagRow>
            <Tag icon={User} label={t('sample.volunteer')} />
            <Tag icon={Clock} label={t('sample.dueDay')} />
          </TagRow>
        </View>
        <Icon icon={Pin} color="textMuted" />
      </Card>
    </View>
  );
}

function SampleConversation() {
  const { t } = useTranslation('auth');
  return (
    <>
      <SampleMessage
        sender={t('sample.requester')}
        sentAt={REQUEST_SENT_AT}
        text={t('sample.request')}
        highlight={t('sample.requestHighlight')}
      />
      <SampleMessage
        sender={t('sample.volunteer')}
        sentAt={REPLY_SENT_AT}
        text={t('sample.reply')}
        highlight={t('sample.replyHighlight')}
      />
      <View className="items-center py-0.5">
        <Icon icon={ArrowDown} color="textMuted" />
      </View>
    </>
  );
}

function SampleMessage({ sender, sentAt, text, highlight }) {
  const { formatTime } = useFormatters();
  return (
    <Card className="me-9 gap-0.5 px-4 py-2.5">
      <View className="flex-row justify-between">
        <Text variant="tag" color="textMuted">
          {sender}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatTime(sentAt)}
        </Text>
      </View>
      <UserText text={text} highlights={[findRange(text, highlight)]} />
    </Card>
  );
}
