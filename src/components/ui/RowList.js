import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { useRefresh } from '../../lib/use-refresh';
import { useMountedCallback } from './use-mounted-callback';
import { useScrollProps } from './use-scroll-props';

/** FlashList otherwise follows the first visible row when the data changes, which hides rows inserted above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** A screen's virtualized list of `{ key, kind }` rows, with margins and pull to refresh. Takes FlashList's props. */
export function RowList(props) {
  const scrollProps = useScrollProps(useRefresh());
  return (
    <FlashList
      {...scrollProps}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      CellRendererComponent={Cell}
      {...props}
    />
  );
}

/**
 * Passes a layout event to the cell's latest handler, and drops it after unmounting. An event can arrive after the
 * list has shrunk, and FlashList throws if the handler's index no longer exists.
 */
function Cell({ ref, style, onLayout, children }) {
  const handleLayout = useMountedCallback(onLayout);
  return (
    <View ref={ref} style={style} onLayout={handleLayout}>
      {children}
    </View>
  );
}
