import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageTitle, Screen } from '../../../components/ui';
import { SearchField } from '../components/SearchField';
import { SearchResults } from '../components/SearchResults';
import { useDebouncedValue } from '../use-debounced-value';

const DEBOUNCE_DELAY_MS = 200;

export function SearchScreen() {
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);

  return (
    <Screen>
      <View className="gap-3 px-screen pb-2">
        <PageTitle eyebrow={t('eyebrow')} title={t('title')} />
        <SearchField value={text} onChangeText={setText} />
      </View>
      <SearchResults query={query} />
    </Screen>
  );
}
