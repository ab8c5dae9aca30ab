// The brand, tabs and search of a wide screen.
import { View } from 'react-native';

import { Brand } from '../components/Brand';
import { useAppNavigation, type TabParams } from '../hooks/useAppNavigation';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { TABS } from './tabs';

export function TopBar({ activeTab, onSearch }: { activeTab: keyof TabParams; onSearch(): void }) {
  const { openTab } = useAppNavigation();
  return (
    <View role="banner" className="flex-row flex-wrap gap-x-4 border-b border-line bg-panel px-6">
      <View className="grow basis-[13rem] justify-center">
        <Brand />
      </View>
      <View role="tablist" aria-label="Sections" className="min-h-bar flex-row gap-2">
        {TABS.map(({ name, label }) => {
          const isActive = name === activeTab;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => openTab(name)}
              className={`justify-center border-b-2 px-3 pt-0.5 hover:bg-raised ${isActive ? 'border-focus' : 'border-transparent'}`}
            >
              <Text variant="strong" color={isActive ? 'ink' : 'faint'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View className="grow basis-[13rem] items-end justify-center">
        <Touchable
          aria-label="Search"
          onPress={onSearch}
          className="w-[13rem] flex-row items-center gap-2 rounded-control bg-raised px-3 hover:bg-selected"
        >
          <Icon name="search" color="faint" size={16} />
          <Text color="faint" className="flex-1">
            Search
          </Text>
          <Text variant="caption" color="faint">
            Ctrl/⌘ K
          </Text>
        </Touchable>
      </View>
    </View>
  );
}
