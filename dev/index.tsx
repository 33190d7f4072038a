// The development entry: the real app, with stand-ins for what Expo Go and browsers lack.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services/device/services';

import { createBrowserServices } from './services/browserServices';
import { fileStorage } from './services/fileStorage';

const services =
  Platform.OS === 'web' ? createBrowserServices() : createDeviceServices(fileStorage);

registerRootComponent(() => <AppRoot services={services} />);
