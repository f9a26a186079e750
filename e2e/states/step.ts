import { fill, press, type ScreenState } from './screenState';

export const STEP_STATES: ScreenState[] = [
  { name: 'step', path: '/piece/celadon-tea-bowl/step/powder', expectedText: 'Start next coat' },
  { name: 'step-pending', path: '/piece/plum-bud-vase/step/break', expectedText: 'Not set' },
  {
    name: 'step-coats',
    path: '/piece/celadon-tea-bowl/step/fill',
    actions: [press(/^Coat 1,/)],
    expectedText: 'Remove coat 1',
  },
  {
    name: 'step-return-date-picker',
    path: '/piece/celadon-tea-bowl/step/return',
    actions: [press(/^Return date/)],
    expectedText: 'Return date',
  },
  {
    name: 'step-jar-sheet',
    path: '/piece/celadon-tea-bowl/step/powder',
    parameters: { fixture: 'longNames' },
    actions: [press('Add material')],
    expectedText: 'Choose a jar',
  },
  {
    name: 'step-jar-sheet-empty',
    path: '/piece/new',
    parameters: { fixture: 'empty' },
    actions: [fill({ Name: 'Tea bowl' }), press('Save', /^Bind,/, 'Add material')],
    expectedText: 'There are no jars',
  },
  {
    name: 'step-overdraw',
    path: '/piece/celadon-tea-bowl/step/powder',
    actions: [
      press('Add material', /^Keshifun 24k/),
      fill({ 'Quantity of Keshifun 24k': '0.3' }),
      press('Save'),
    ],
    expectedText: 'Only 0.14 left',
  },
  {
    name: 'step-errors',
    path: '/piece/celadon-tea-bowl/step/powder',
    actions: [
      fill({
        Notes: 'Sanded. '.repeat(251),
        'Quantity of Ki-urushi tube': '',
        'Quantity of Silver keshifun': '0',
        Hours: '0.3',
        'Curing days': '61',
      }),
      press('Save'),
    ],
    expectedText: 'Hours go in quarter hours',
  },
  {
    name: 'step-failed-save',
    path: '/piece/celadon-tea-bowl/step/powder',
    parameters: { fixture: 'showcase', failWrites: true },
    actions: [press('Mark done')],
    expectedText: "Couldn't save, try again",
  },
  {
    name: 'step-long-names',
    path: '/piece/celadon-tea-bowl/step/powder',
    parameters: { fixture: 'longNames' },
    expectedText: 'Joboji',
  },
  {
    name: 'step-large-amounts',
    path: '/piece/celadon-tea-bowl/step/powder',
    parameters: { fixture: 'largeAmounts' },
    expectedText: '12,345,678.90',
  },
  {
    name: 'step-photo',
    path: '/piece/celadon-tea-bowl/step/powder',
    parameters: { fixture: 'photos' },
    expectedText: 'Remove photo',
  },
  {
    name: 'step-missing-photo',
    path: '/piece/celadon-tea-bowl/step/powder',
    parameters: { fixture: 'missingPhotos' },
    expectedText: 'Photo is missing',
  },
];
