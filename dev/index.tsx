// The development entry: the real app, with stand-ins for what Expo Go and browsers lack.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import { createBrowserServices } from './services/browserServices';

const services = createBrowserServices();

registerRootComponent(() => <AppRoot services={services} />);
