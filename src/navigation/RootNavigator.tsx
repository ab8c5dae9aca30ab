// The four tabs, and the native stack of screens that open over them.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { findCalculator } from '../domain/calculators/calculatorList';
import type { PlansStackParams, RootStackParams, TabParams } from '../hooks/useAppNavigation';
import { CalculatorScreen } from '../screens/CalculatorScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { BottomTabBar } from './BottomTabBar';
import { createRecordScreen } from './lazyScreens';
import { ScreenBoundary } from './ScreenBoundary';

// This is the default on phones. In a browser it takes inactive tabs out of the focus order.
if (Platform.OS === 'web') enableScreens();

const RootStack = createNativeStackNavigator<RootStackParams>();
const PlansStack = createNativeStackNavigator<PlansStackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

const PlanDetailScreen = createRecordScreen((screens) => screens.PlanDetailScreen);
const PlanListScreen = createRecordScreen((screens) => screens.PlanListScreen);
const ReviewScreen = createRecordScreen((screens) => screens.ReviewScreen);
const SavedListScreen = createRecordScreen((screens) => screens.SavedListScreen);
const SettingsScreen = createRecordScreen((screens) => screens.SettingsScreen);

const NAVIGATOR_PROPS = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactNode }) => (
    <ScreenBoundary>{children}</ScreenBoundary>
  ),
};

function PlansNavigator() {
  return (
    <PlansStack.Navigator {...NAVIGATOR_PROPS}>
      <PlansStack.Screen
        name="PlanList"
        component={PlanListScreen}
        options={{ title: 'Trade plans' }}
      />
      <PlansStack.Screen name="Review" component={ReviewScreen} options={{ title: 'Review' }} />
    </PlansStack.Navigator>
  );
}

function TabNavigator() {
  return (
    // With the full history, Back on Android retraces the same tabs as Back in a browser.
    <Tabs.Navigator
      {...NAVIGATOR_PROPS}
      backBehavior="fullHistory"
      tabBar={({ state }) => <BottomTabBar activeIndex={state.index} />}
    >
      <Tabs.Screen name="Calculators" component={HomeScreen} />
      <Tabs.Screen name="Saved" component={SavedListScreen} options={{ title: 'Saved' }} />
      <Tabs.Screen name="Plans" component={PlansNavigator} />
      <Tabs.Screen name="Settings" component={SettingsScreen} options={{ title: 'Settings' }} />
    </Tabs.Navigator>
  );
}

export const RootNavigator = memo(function RootNavigator() {
  return (
    <RootStack.Navigator {...NAVIGATOR_PROPS}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen
        name="Calculator"
        component={CalculatorScreen}
        options={({ route }) => ({ title: findCalculator(route.params.calculatorId)?.title })}
      />
      <RootStack.Screen
        name="PlanDetail"
        component={PlanDetailScreen}
        options={{ title: 'Trade plan' }}
      />
      <RootStack.Screen
        name="NotFound"
        component={NotFoundScreen}
        options={{ title: 'Not found' }}
      />
    </RootStack.Navigator>
  );
});
