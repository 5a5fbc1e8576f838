import { View } from 'react-native';
import { splitQuotes } from '../quotes';
import { SearchableText } from './SearchableText';

/** An item's `detail`, as quotes and as plain lines for the text that has no speaker. */
export function QuoteList({ item, senders = [], searchQuery }) {
  const quotes = splitQuotes(item, senders);
  return (
    <View className="gap-2 py-1.5">
      {quotes.map((quote, index) => (
        <Quote
          key={index}
          {...quote}
          isContinuation={quote.speaker === quotes[index - 1]?.speaker}
          searchQuery={searchQuery}
        />
      ))}
    </View>
  );
}

/** The name has its own line, since its direction may differ from that of `text`. */
function Quote({ speaker, text, isContinuation, searchQuery }) {
  if (speaker === null) return <SearchableText text={text} searchQuery={searchQuery} />;
  return (
    <View testID="quote" className="flex-row gap-2.5">
      <View className="w-[3px] rounded-full bg-border" />
      <View className="flex-1">
        {!isContinuation && <SearchableText text={speaker} searchQuery={searchQuery} variant="tag" color="textMuted" />}
        <SearchableText text={text} searchQuery={searchQuery} color="textMuted" />
      </View>
    </View>
  );
}
