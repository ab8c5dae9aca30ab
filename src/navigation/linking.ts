// The app's links, in a browser and under stopline://.
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from '../hooks/useAppNavigation';

export const linking: LinkingOptions<RootStackParams> = {
  prefixes: ['stopline://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Calculators: { path: '', alias: ['calculators'] },
          Saved: 'saved',
          Plans: { initialRouteName: 'PlanList', screens: { PlanList: 'plans', Review: 'review' } },
          Settings: 'settings',
        },
      },
      Calculator: 'calculators/:calculatorId',
      PlanDetail: 'plans/:planId',
      NotFound: '*',
    },
  },

  /** Puts the plan list, not Home, beneath a plan that a link opens. */
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const topRoute = state?.routes.at(-1);
    if (topRoute?.name !== 'PlanDetail') return state;
    return { index: 1, routes: [...(getStateFromPath('/plans', config)?.routes ?? []), topRoute] };
  },
};
