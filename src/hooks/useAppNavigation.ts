// The app's routes, and the ways in which screens move between them.
import {
  useNavigation,
  type NavigationProp,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { useMemo } from 'react';

export type PlansStackParams = { PlanList: undefined; Review: undefined };

export type TabParams = {
  Calculators: undefined;
  Saved: undefined;
  Plans: NavigatorScreenParams<PlansStackParams>;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Calculator: { calculatorId: string; saved?: string };
  PlanDetail: { planId: string };
  NotFound: undefined;
};

export function useAppNavigation() {
  const navigation = useNavigation<NavigationProp<RootStackParams>>();
  return useMemo(() => {
    const openTabs = (params: RootStackParams['Tabs']) =>
      navigation.navigate('Tabs', params, { pop: true });
    return {
      goBack: () => navigation.goBack(),
      openTab: (screen: keyof TabParams) =>
        openTabs(
          screen === 'Plans' ? { screen, params: { screen: 'PlanList', pop: true } } : { screen },
        ),
      openReview: () => openTabs({ screen: 'Plans', params: { screen: 'Review', initial: false } }),
      openCalculator: (calculatorId: string, savedId?: string) =>
        navigation.navigate(
          'Calculator',
          savedId ? { calculatorId, saved: savedId } : { calculatorId },
        ),
      openPlan: (planId: string) => navigation.navigate('PlanDetail', { planId }),
    };
  }, [navigation]);
}
