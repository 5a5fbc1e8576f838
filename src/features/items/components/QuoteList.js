import { View } from 'react-native';
import { splitQuotes } from '../quotes';
import { SearchableText } from './SearchableText';

/** The quotes of an item's `detail`. A name has its own line, since its direction may differ from its quote's. */
export function QuoteList({ detail, senders = [], searchQuery }) {
  return (
    <View className="gap-2 py-1.5">
      {splitQuotes(detail, senders).map(({ speaker, text }, index) => (
        <View key={index} testID="quote" className="flex-row gap-2.5">
          <View className="w-[3px] rounded-full bg-border" />
          <View className="flex-1">
            {speaker !== null && (
              <SearchableText text={speaker} searchQuery={searchQuery} variant="tag" color="textMuted" />
            )}
            <SearchableText text={text} searchQuery={searchQuery} />
          </View>
        </View>
      ))}
    </View>
  );
}
