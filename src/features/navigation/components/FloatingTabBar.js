import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pin from 'lucide-react-native/icons/pin';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FLOATING_STYLE, Icon, joinClassNames, Touchable, useBottomMargin } from '../../../components/ui';

/** Keyed by route name, in display order. */
export const TAB_ICONS = { index: House, todos: ListChecks, pinned: Pin, search: Search, settings: Settings };

export function FloatingTabBar({ state, navigation }) {
  const { t } = useTranslation('common');
  const bottom = useBottomMargin();

  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="absolute end-screen start-screen h-tab-bar flex-row rounded-full border border-border bg-surface p-[5px]"
      style={[FLOATING_STYLE, { bottom }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${route.name}`)}
            aria-selected={isSelected}
            className={joinClassNames(
              'flex-1 items-center justify-center rounded-full',
              isSelected ? 'bg-accent' : 'bg-surface',
            )}
            onPress={() => selectTab(route, isSelected)}
          >
            <Icon icon={TAB_ICONS[route.name]} size={23} color={isSelected ? 'onAccent' : 'text'} />
          </Touchable>
        );
      })}
    </View>
  );
}
