import '@expo/metro-runtime';

import { createDeviceServices } from '@/adapters/createDeviceServices';
import { registerApp } from '@/registerApp';

registerApp(createDeviceServices());
