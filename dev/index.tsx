import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import { createDevServices } from './createDevServices';
import { DevMenu } from './menu/DevMenu';

registerRootComponent(() => (
  <AppRoot createServices={createDevServices}>
    <DevMenu />
  </AppRoot>
));
