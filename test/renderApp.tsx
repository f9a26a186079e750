import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { Ledger } from '@/domain/schema';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';

import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';

interface LaunchOptions {
  initialUrl?: string;
  /** Replaces individual fakes. */
  services?: Partial<Services>;
}

interface RenderAppOptions extends LaunchOptions {
  /** The stored ledger. Without one, the app starts as a fresh install. */
  ledger?: Ledger;
  /** The clock's time at launch. */
  now?: Date;
}

export interface RenderedApp extends FakeServices {
  /** Unmounts the app, as a force-quit would, and launches it again with the same services. */
  restartApp(options?: LaunchOptions): Promise<RenderedApp>;
}

// renderRouter leaves fake timers on, so one test's clock would carry over to the next.
afterEach(() => {
  jest.useRealTimers();
});

/** Advances the fake clock, and applies every timer, promise and render that results. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Applies pending promises and renders, such as a save, without moving the clock. */
export async function flushPromises(): Promise<void> {
  await advanceTime(0);
}

async function launchApp(fakes: FakeServices, options: LaunchOptions): Promise<RenderedApp> {
  const services = { ...fakes, ...options.services } as FakeServices;
  renderRouter('./src/app', {
    initialUrl: options.initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // No fake does I/O, so the launch is a chain of promises and needs no polling.
  await flushPromises();
  return {
    ...services,
    async restartApp(restartOptions = {}) {
      screen.unmount();
      return launchApp(services, restartOptions);
    },
  };
}

/** Launches the real routes with fake services under jest's fake timers, and returns the fakes. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  if (options.now) jest.useFakeTimers({ now: options.now });
  return launchApp(createFakeServices(options.ledger), options);
}
