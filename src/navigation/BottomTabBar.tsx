// The tab bar of a phone.
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useIsWideLayout } from '../primitives/Theme';
import { Touchable } from '../primitives/Touchable';
import { useIsKeyboardVisible } from '../primitives/useIsKeyboardVisible';
import { TABS } from './tabs';

export function BottomTabBar({ activeIndex }: { activeIndex: number }) {
  const { openTab } = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;
  if (isWide) return <View style={{ height: insets.bottom }} />;

  return (
    <View
      role="tablist"
      aria-label="Sections"
      className="flex-row flex-wrap border-t border-line bg-panel"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, label, icon }, index) => {
        const isActive = index === activeIndex;
        const color = isActive ? 'focus' : 'faint';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => openTab(name)}
            className="grow basis-[4.5rem] items-center gap-0.5 pb-1.5 pt-2"
          >
            <View
              className={`overflow-hidden rounded-full px-4 py-1 ${isActive ? 'bg-selected' : 'bg-panel'}`}
            >
              <Icon name={icon} color={color} size={20} />
            </View>
            <Text variant="label" color={color} maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
