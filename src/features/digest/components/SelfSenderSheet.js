import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipGroup, Sheet, Text, TextField } from '../../../components/ui';
import { useSetSelfSender } from '../../chats/api';
import { filterSenders } from '../../items/assignees';

const MAX_UNFILTERED_SENDER_COUNT = 12;
/** A group can have a thousand members, and the sheet's content is not virtualized. */
const MAX_LISTED_SENDER_COUNT = 24;

export function SelfSenderSheet({ chat, onClose }) {
  const { t } = useTranslation('digest');
  return (
    <Sheet title={t('selfSender.title')} onClose={onClose}>
      <SenderPicker chat={chat} onSaved={onClose} />
    </Sheet>
  );
}

function SenderPicker({ chat, onSaved }) {
  const { t } = useTranslation('digest');
  const [query, setQuery] = useState('');
  const setSelfSender = useSetSelfSender();
  const senders = filterSenders(chat.senders, query);

  function saveSelfSender(selfSender) {
    setSelfSender(chat, selfSender);
    onSaved();
  }

  return (
    <>
      <Text color="textMuted" className="px-1">
        {t('selfSender.message')}
      </Text>
      {chat.senders.length > MAX_UNFILTERED_SENDER_COUNT && (
        <TextField
          label={t('selfSender.filter')}
          placeholder={t('selfSender.filter')}
          isLabelHidden
          icon={Search}
          autoCorrect={false}
          hint={senders.length > MAX_LISTED_SENDER_COUNT ? t('selfSender.partialList') : undefined}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <ChipGroup label={t('selfSender.title')}>
        {senders.slice(0, MAX_LISTED_SENDER_COUNT).map((sender) => (
          <Chip
            key={sender}
            label={sender}
            isSelected={sender === chat.selfSender}
            onPress={() => saveSelfSender(sender)}
          />
        ))}
      </ChipGroup>
      <Button label={t('selfSender.none')} variant="secondary" onPress={() => saveSelfSender(null)} />
    </>
  );
}
