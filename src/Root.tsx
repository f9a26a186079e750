import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';

/** Separate from registerApp, so that Fast Refresh can reload the routes without registering again. */
export function Root({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  );
}
