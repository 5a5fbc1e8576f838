import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';
import { joinClassNames } from './class-names';

/** A scrolling row of tabs that extends through the screen margin. */
export function TabStrip({ tabs, value, onChange, className }) {
  return (
    <View className={joinClassNames('-mx-screen', className)}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-1.5 px-screen"
      >
        {tabs.map((tab) => (
          <Chip
            key={tab.value}
            role="tab"
            label={tab.label}
            count={tab.count}
            isSelected={tab.value === value}
            onPress={() => onChange(tab.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
