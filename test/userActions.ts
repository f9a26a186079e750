/** What a user does on a screen. Each action also applies the promises and renders that result. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, type AppStateStatus } from 'react-native';

import { flushPromises } from './renderApp';

type AccessibleName = string | RegExp;

function findTopOverlay() {
  return screen.root.findAll((node) => String(node.type) === 'Modal').at(-1);
}

/** Matches by label first, because `getByRole` with a name is slow on a large screen. */
export function getControl(role: string, name: AccessibleName) {
  const controls = screen.queryAllByLabelText(name).filter((node) => node.props.role === role);
  // An open dialog or sheet covers the screen, and can repeat a name such as "Save" or "Close".
  const topOverlay = findTopOverlay();
  const reachableControls = controls.filter(
    (control) => !topOverlay || topOverlay.findAll((node) => node === control).length > 0,
  );
  if (reachableControls.length === 1) return reachableControls[0];
  throw new Error(`Expected 1 ${role} named ${name}, found ${reachableControls.length}`);
}

export async function pressControl(role: string, name: AccessibleName) {
  fireEvent.press(getControl(role, name));
  await flushPromises();
}

export function pressButton(name: AccessibleName) {
  return pressControl('button', name);
}

export function selectRadio(name: AccessibleName) {
  return pressControl('radio', name);
}

export function openTab(name: 'Bench' | 'Shelf' | 'Workshop') {
  return pressControl('tab', name);
}

/** The second tap arrives before anything has rendered. */
export async function doubleTapButton(name: AccessibleName) {
  const button = getControl('button', name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushPromises();
}

/** Replaces the text of each field, by label, and leaves the field. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const input = screen.getByLabelText(label);
    fireEvent.changeText(input, text);
    fireEvent(input, 'blur');
    await flushPromises();
  }
}

/** `dateText` is `2027-01-07` or `2027-01-07T16:00`. */
export async function pickDate(label: string, dateText: string) {
  await pressButton(label);
  fireEvent.changeText(screen.getByLabelText(`${label} picker`), dateText);
  await flushPromises();
}

/** What the iOS edge swipe dispatches, and Android's back button with no overlay open. */
export async function navigateBack() {
  act(() => router.back());
  await flushPromises();
}

export async function changeAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(status)));
  await flushPromises();
}

/** A list recycles its rows, so their order in the tree is not their order on the screen. */
function getRowIndex(element: ReturnType<typeof getControl> | null): number {
  if (element === null) return -1;
  const isListCell = typeof element.type === 'string' && 'index' in element.props;
  return isListCell ? element.props.index : getRowIndex(element.parent);
}

/** The labels of the controls or groups that match, in screen order. */
export function listLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .sort((left, right) => getRowIndex(left) - getRowIndex(right))
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** Android's back button, which goes to the top sheet or dialog before the navigator. */
export async function pressAndroidBack() {
  const topOverlay = findTopOverlay();
  if (!topOverlay) return navigateBack();
  fireEvent(topOverlay, 'requestClose');
  await flushPromises();
}
