// The app's providers. An entry point hands in the services.
import './global.css';

import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ServicesContext } from './src/hooks/storeHooks';
import { AppFrame } from './src/navigation/AppFrame';
import { createStore, type Services } from './src/store/createStore';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppFrame />
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
