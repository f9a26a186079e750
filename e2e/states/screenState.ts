import type { Page } from '@playwright/test';

import type { PreviewParameters } from '../../dev/preview/parameters';
import { chooseFile, expect, fillFields, openApp, pressButtons, type Name } from '../support';
import { waitUntilStable } from '../support/viewport';

export type Action = (page: Page) => Promise<unknown>;

export interface ScreenState {
  /** Also the file name of its screenshots. */
  name: string;
  path: string;
  /** The showcase fixture by default. */
  parameters?: Partial<PreviewParameters>;
  actions?: Action[];
  /** Visible text that proves the state was reached. */
  expectedText: string | RegExp;
}

export function press(...names: Name[]): Action {
  return (page) => pressButtons(page, ...names);
}

export function fill(values: Record<string, string>): Action {
  return (page) => fillFields(page, values);
}

export function choose(buttonName: Name, buffer: Buffer): Action {
  return (page) => chooseFile(page, buttonName, buffer);
}

/** A Monday. */
const FIXED_TIME = '2027-01-11T11:00:00+01:00';

/** Drops timers of seconds or more, so that a toast outlasts a slow machine. Runs in the page. */
function disableLongTimers() {
  const startTimer = window.setTimeout;
  Object.assign(window, {
    setTimeout: (handler: TimerHandler, delayMs = 0, ...values: unknown[]) =>
      delayMs < 3000 ? startTimer(handler, delayMs, ...values) : 0,
  });
}

export async function openState(
  page: Page,
  { path, parameters = { fixture: 'showcase' }, actions = [], expectedText }: ScreenState,
  deviceParameters: Pick<Partial<PreviewParameters>, 'fontScale' | 'insets'> = {},
): Promise<void> {
  await page.clock.setFixedTime(FIXED_TIME);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, path, { ...parameters, ...deviceParameters });
  await page.evaluate(disableLongTimers);
  for (const runAction of actions) await runAction(page);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await waitUntilStable(page);
}
