import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo } from 'react-native';

import { createFakeReminders } from '../../../dev/fakes/fakeReminders';
import { createFakeRepository, type LoadFailure } from '../../../dev/fakes/fakeRepository';
import { createFakeTrackingPrompt } from '../../../dev/fakes/fakeTrackingPrompt';
import { createLedgerFixture } from '../../../test/ledgerFixture';
import { flushPromises, renderApp } from '../../../test/renderApp';
import { fillFields, getControl, openTab, pressButton } from '../../../test/userActions';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const { ledger } = createLedgerFixture().addJar('gold').addPiece('bowl');

beforeEach(() => {
  jest.mocked(SplashScreen.hide).mockClear();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
});

describe('permissions', () => {
  test.each([
    ['answered', 1],
    ['error', 1],
    ['undetermined', 2],
  ] as const)(
    'a tracking prompt that is %s opens the Bench and is requested %d times in two launches',
    async (outcome, expectedCount) => {
      const trackingPrompt = createFakeTrackingPrompt(outcome);
      const app = await renderApp({ services: { trackingPrompt } });
      expect(screen.getByText('No pieces on the bench')).toBeOnTheScreen();

      await app.restartApp();

      expect(trackingPrompt.getRequestCount()).toBe(expectedCount);
    },
  );

  test('the notification permission is not requested at launch', async () => {
    const reminders = createFakeReminders({ permissionStatus: 'undetermined' });

    await renderApp({ services: { reminders } });

    expect(reminders.getPromptCount()).toBe(0);
  });
});

test('the splash stays, with no empty state behind it, until the ledger has loaded', async () => {
  const repository = createFakeRepository(ledger);
  const loadResult = await repository.loadLedger(ledger);
  let finishLoad = () => {};
  repository.loadLedger = () => new Promise((resolve) => (finishLoad = () => resolve(loadResult)));
  await renderApp({ services: { repository } });
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  expect(screen.queryByText('No pieces on the bench')).toBeNull();

  finishLoad();
  await flushPromises();

  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(screen.getByText('Tea bowl')).toBeOnTheScreen();
});

describe('a ledger that cannot be loaded', () => {
  async function renderLoadFailure(failure: LoadFailure) {
    const repository = createFakeRepository(ledger);
    repository.setLoadFailure(failure);
    return renderApp({ services: { repository } });
  }

  test.each([
    ['unreadable', "Couldn't open your ledger"],
    ['unsupportedVersion', 'Update the app to open your ledger'],
  ] as const)('%s has its own screen, and the splash is hidden', async (failure, expectedTitle) => {
    await renderLoadFailure(failure);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('a failed Retry says so and overwrites nothing', async () => {
    const { repository } = await renderLoadFailure('unreadable');

    await pressButton('Retry');

    expect(screen.getByText("It still can't be opened")).toBeOnTheScreen();
    expect(repository.getStoredLedger()).toBe(ledger);
  });

  test('a successful Retry opens the Bench', async () => {
    const { repository } = await renderLoadFailure('unreadable');
    repository.setLoadFailure(null);

    await pressButton('Retry');

    expect(screen.getByText('Tea bowl')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('has its own screen, from which "Try again" reopens the Bench', async () => {
    function DateTimePicker(): never {
      throw new Error('Simulated render failure');
    }
    await renderApp({ ledger, services: { DateTimePicker } });
    await pressButton(/^Tea bowl/);
    await pressButton(/^Return/);
    await pressButton('Return date');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(getControl('tab', 'Bench')).toBeSelected();
  });
});

describe('navigation', () => {
  test('an unknown route is not found, and leads to the Bench', async () => {
    await renderApp({ ledger, initialUrl: '/no/such/route' });
    expect(screen.getByText('Page not found')).toBeOnTheScreen();

    await pressButton('Go to Bench');

    expect(screen.getByText('Tea bowl')).toBeOnTheScreen();
  });

  test('only the open tab is selected', async () => {
    await renderApp({ ledger });

    await openTab('Shelf');

    const selectedTabs = screen.getAllByRole('tab', { selected: true });
    expect(selectedTabs).toHaveLength(1);
    expect(selectedTabs[0]).toHaveAccessibleName('Shelf');
  });
});

describe('a screen reader', () => {
  function listAnnouncements() {
    return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
  }

  test('hears a field error', async () => {
    await renderApp({ ledger, initialUrl: '/jar/gold' });

    await fillFields({ Label: '' });
    await pressButton('Save');

    expect(listAnnouncements()).toEqual(['Give the jar a label']);
  });

  test('hears each toast, also when its text repeats', async () => {
    const { repository } = await renderApp({ ledger, initialUrl: '/jar/gold' });

    repository.failNextWrite();
    await pressButton('Archive jar');
    repository.failNextWrite();
    await pressButton('Archive jar');

    expect(listAnnouncements()).toEqual(["Couldn't save, try again", "Couldn't save, try again"]);
  });
});
