import { getSearchTermSets, MAX_SEARCH_RESULT_COUNT, MIN_SEARCH_QUERY_LENGTH } from '@tachles/common';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EmptyState, Notice, QueryState } from '../../../components/ui';
import { useNow } from '../../../lib/use-now';
import { ItemList } from '../../items/components/ItemList';
import { groupItemsByType } from '../../items/item-order';
import { openInDigest } from '../../items/item-routes';
import { useStableDoneState } from '../../items/use-stable-done-state';
import { useSearch } from '../api';

function openResult(item) {
  Keyboard.dismiss();
  openInDigest(item);
}

export function SearchResults({ query }) {
  const { t } = useTranslation('search');
  const now = useNow();
  const resultsQuery = useSearch(query);
  const { isListedAsDone, retainDoneState } = useStableDoneState();
  const results = resultsQuery.data ?? [];
  const undismissedResults = results.filter((item) => !item.dismissed);
  const sections = groupItemsByType(undismissedResults, now, isListedAsDone);
  const limitNotice = <Notice message={t('limited', { limit: MAX_SEARCH_RESULT_COUNT })} className="mt-2" />;

  return (
    <ItemList
      // Remounting resets the scroll offset for each new query.
      key={query}
      sections={sections.map((section) => ({ ...section, label: t(`common:itemTypes.${section.key}`) }))}
      header={results.length >= MAX_SEARCH_RESULT_COUNT ? limitNotice : null}
      placeholder={<SearchPlaceholder query={query} resultsQuery={resultsQuery} />}
      showsOrigin
      searchQuery={query}
      onOpen={openResult}
      onToggleDone={retainDoneState}
    />
  );
}

function SearchPlaceholder({ query, resultsQuery }) {
  const { t } = useTranslation('search');
  if (getSearchTermSets(query).length === 0) {
    const message = t('prompt.message', { minLength: MIN_SEARCH_QUERY_LENGTH });
    return <EmptyState icon={Search} title={t('prompt.title')} message={message} />;
  }
  return (
    <QueryState query={resultsQuery}>
      {() => <EmptyState icon={SearchX} title={t('empty.title')} message={t('empty.message', { query })} />}
    </QueryState>
  );
}
