import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from './Chip';

/** A scrolling row of tabs that extends through the screen margin. A pressed tab scrolls to the centre. */
export function TabStrip({ tabs, value, onChange }) {
  const scrollViewRef = useRef(null);
  const viewportWidthRef = useRef(0);
  const tabCentersRef = useRef({});
  const isMotionReduced = useReducedMotion();

  function recordViewportWidth({ nativeEvent: { layout } }) {
    viewportWidthRef.current = layout.width;
  }

  function recordTabCenter(tabValue, { nativeEvent: { layout } }) {
    tabCentersRef.current[tabValue] = layout.x + layout.width / 2;
  }

  function selectTab(tabValue) {
    // Layouts and scroll offsets count from the left edge in both layout directions. ScrollView clamps the offset.
    const x = (tabCentersRef.current[tabValue] ?? 0) - viewportWidthRef.current / 2;
    scrollViewRef.current.scrollTo({ x, animated: !isMotionReduced });
    onChange(tabValue);
  }

  return (
    <View className="-mx-screen">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-1.5 px-screen"
        onLayout={recordViewportWidth}
      >
        {tabs.map((tab) => (
          <Chip
            key={tab.value}
            role="tab"
            label={tab.label}
            count={tab.count}
            isSelected={tab.value === value}
            onLayout={(event) => recordTabCenter(tab.value, event)}
            onPress={() => selectTab(tab.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
