import { BENCH_STATES } from './bench';
import { ESTIMATE_STATES, PIECE_FORM_STATES, PIECE_STATES } from './piece';
import type { ScreenState } from './screenState';
import { LAUNCH_STATES, SETTINGS_STATES } from './settings';
import { JAR_STATES, SHELF_STATES } from './shelf';
import { STEP_STATES } from './step';
import { WORKSHOP_STATES } from './workshop';

export { openState } from './screenState';

/** Every state that the screenshots capture and the layout tests check. */
export const SCREEN_STATES: ScreenState[] = [
  ...BENCH_STATES,
  ...PIECE_STATES,
  ...PIECE_FORM_STATES,
  ...STEP_STATES,
  ...ESTIMATE_STATES,
  ...SHELF_STATES,
  ...JAR_STATES,
  ...WORKSHOP_STATES,
  ...SETTINGS_STATES,
  ...LAUNCH_STATES,
];
