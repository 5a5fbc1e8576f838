import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui';

export function TodosEmptyState({ items, filter }) {
  const { t } = useTranslation('todos');
  const hasTodos = items.some((item) => item.type === 'todo' && !item.dismissed);
  const reason = hasTodos ? filter : 'noTodos';
  const importAction = { label: t('common:importChat'), onPress: () => router.navigate('/import') };

  return (
    <EmptyState
      icon={CircleCheck}
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`)}
      action={reason === 'noTodos' || reason === 'all' ? importAction : undefined}
    />
  );
}
