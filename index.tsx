// The production entry.
import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services/device/services';
import { createMmkvStorage } from '@/services/device/storage';

const services = createDeviceServices(createMmkvStorage());

registerRootComponent(() => <AppRoot services={services} />);
