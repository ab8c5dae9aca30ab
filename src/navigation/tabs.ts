// The four tabs, for the bottom bar and the top bar.
import type { TabParams } from '../hooks/useAppNavigation';
import type { IconName } from '../primitives/Icon';

export const TABS: { name: keyof TabParams; label: string; icon: IconName }[] = [
  { name: 'Calculators', label: 'Calculators', icon: 'calculator' },
  { name: 'Saved', label: 'Saved', icon: 'bookmark' },
  { name: 'Plans', label: 'Trade plans', icon: 'clipboard-list' },
  { name: 'Settings', label: 'Settings', icon: 'settings' },
];

const TAB_BY_ROUTE: Record<string, keyof TabParams> = {
  Saved: 'Saved',
  PlanList: 'Plans',
  PlanDetail: 'Plans',
  Review: 'Plans',
  Settings: 'Settings',
};

export function getTabOfRoute(routeName: string | undefined): keyof TabParams {
  return TAB_BY_ROUTE[routeName ?? ''] ?? 'Calculators';
}
