import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '../../../components/ui';

export function FoldRow({ row: { reason, count, isExpanded }, onPress }) {
  const { t } = useTranslation('items');
  return (
    <Touchable
      aria-expanded={isExpanded}
      className="min-h-touch flex-row items-center gap-2 px-4 py-3"
      onPress={onPress}
    >
      <Text variant="label" color="textMuted" className="flex-1">
        {isExpanded ? t('fold.collapse') : t(`fold.${reason}`, { count })}
      </Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
    </Touchable>
  );
}
