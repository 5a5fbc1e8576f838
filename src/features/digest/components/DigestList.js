import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, TabStrip } from '../../../components/ui';
import { useNow } from '../../../lib/use-now';
import { ItemList } from '../../items/components/ItemList';
import { groupItemsByType } from '../../items/item-order';
import { useStableDoneState } from '../../items/use-stable-done-state';
import { buildDigestSections, selectUpdatedItems } from '../digest-sections';
import { DigestTitle } from './DigestTitle';
import { SelfSenderPrompt } from './SelfSenderPrompt';

export function DigestList({ chat, items, focusedItemId }) {
  const { t } = useTranslation('digest');
  const now = useNow();
  const [filter, setFilter] = useState('all');
  const { isListedAsDone, retainDoneState } = useStableDoneState();
  const updatedItems = useMemo(() => selectUpdatedItems(items), [items]);

  const sections = useMemo(() => {
    const unlabelledSections =
      filter === 'updated' && updatedItems.length > 0
        ? groupItemsByType(updatedItems, now, isListedAsDone)
        : buildDigestSections(items, now, isListedAsDone);
    const getLabel = ({ key }) => (key === 'dismissed' ? t('dismissed') : t(`common:itemTypes.${key}`));
    return unlabelledSections.map((section) => ({ ...section, label: getLabel(section) }));
  }, [filter, isListedAsDone, items, now, t, updatedItems]);

  const header = (
    <View className="gap-3">
      <DigestTitle chat={chat} />
      {chat.isReimport && <UpdateFilter filter={filter} updatedCount={updatedItems.length} onChange={setFilter} />}
      {!chat.isSelfSenderAnswered && <SelfSenderPrompt chat={chat} message={t('selfSender.message')} />}
    </View>
  );
  return (
    <ItemList
      sections={sections}
      header={header}
      showsPreview
      focusedItemId={focusedItemId}
      onToggleDone={retainDoneState}
    />
  );
}

function UpdateFilter({ filter, updatedCount, onChange }) {
  const { t } = useTranslation('digest');
  if (updatedCount === 0) return <Notice icon={CircleCheck} message={t('noUpdates')} tone="soft" />;

  const tabs = [
    { value: 'all', label: t('filters.all') },
    { value: 'updated', label: t('filters.updated'), count: updatedCount },
  ];
  return <TabStrip tabs={tabs} value={filter} onChange={onChange} />;
}
