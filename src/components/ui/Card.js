import { Children } from 'react';
import { View } from 'react-native';

import { joinClassNames } from './class-names';

const DIVIDER_CLASSES = 'border-t border-border';

export function Card({ className, ...props }) {
  return <View className={joinClassNames('overflow-hidden rounded-card bg-surface', className)} {...props} />;
}

/** A Card with a divider between its children. */
export function RowGroup({ children, ...props }) {
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} className={joinClassNames(index > 0 && DIVIDER_CLASSES)}>
          {child}
        </View>
      ))}
    </Card>
  );
}

/** One row of a RowGroup, for virtualized lists, whose rows have no common parent. */
export function GroupedRow({ isFirst, isLast, isHighlighted = false, children }) {
  return (
    <View
      className={joinClassNames(
        'overflow-hidden bg-surface',
        isFirst ? 'rounded-t-card' : DIVIDER_CLASSES,
        isLast && 'rounded-b-card',
      )}
    >
      {isHighlighted && <RowHighlight />}
      {children}
    </View>
  );
}

/** The tint is translucent, because buttons and tags in the row have its full colour. */
function RowHighlight() {
  return (
    <View testID="row-highlight" className="absolute inset-0 flex-row">
      <View className="w-1.5 bg-accent" />
      <View className="flex-1 bg-accent-muted opacity-40" />
    </View>
  );
}
