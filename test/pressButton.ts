import { fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './renderApp';

/** Presses a button and applies the promises and renders that result. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushPromises();
}
