// The development entry point: the same app, with stand-ins handed in.
import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';

registerRootComponent(DevApp);
