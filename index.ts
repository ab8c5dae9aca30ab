// The real entry point: hands the platform's services and the price provider to the app.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from './App';
import { browserServices } from './src/platform/browser/browserServices';
import { phoneServices } from './src/platform/phone/phoneServices';
import { createTwelveDataSource } from './src/prices/twelveData';

const platformServices = Platform.OS === 'web' ? browserServices : phoneServices;
const priceSource = createTwelveDataSource({
  baseUrl: 'https://api.twelvedata.com',
  readApiKey: platformServices.secretStore.readSecret,
  getCurrentTime: platformServices.getCurrentTime,
});
const services = { ...platformServices, priceSource };

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
