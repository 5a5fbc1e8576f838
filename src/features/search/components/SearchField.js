import { MAX_SEARCH_QUERY_LENGTH } from '@tachles/common';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from '../../../components/ui';

export function SearchField({ value, onChangeText }) {
  const { t } = useTranslation('search');
  const clearButton = (
    <IconButton icon={X} label={t('clear')} variant="plain" color="textMuted" onPress={() => onChangeText('')} />
  );
  return (
    <TextField
      label={t('field')}
      isLabelHidden
      icon={Search}
      placeholder={t('placeholder')}
      trailing={value === '' ? null : clearButton}
      maxLength={MAX_SEARCH_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
    />
  );
}
