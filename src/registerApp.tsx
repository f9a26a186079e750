import { registerRootComponent } from 'expo';

import type { Services } from '@/services/services';

import { Root } from './Root';

/** Starts the app with the entry point's implementation of the device services. */
export function registerApp(services: Services): void {
  registerRootComponent(() => <Root services={services} />);
}
