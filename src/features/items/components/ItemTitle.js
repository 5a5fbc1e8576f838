import { SearchableText } from './SearchableText';

/** An item's title, struck through once the item is done or cancelled. */
export function ItemTitle({ item, ...props }) {
  const isStruckThrough = item.done || item.cancelled;
  return (
    <SearchableText
      text={item.title}
      color={isStruckThrough || item.dismissed ? 'textMuted' : 'text'}
      className={isStruckThrough ? 'line-through' : 'no-underline'}
      {...props}
    />
  );
}
