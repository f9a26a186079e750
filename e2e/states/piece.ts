import { choose, fill, press, type ScreenState } from './screenState';

export const PIECE_STATES: ScreenState[] = [
  { name: 'piece-worth-mending', path: '/piece/celadon-tea-bowl', expectedText: 'Worth mending' },
  {
    name: 'piece-costs-more',
    path: '/piece/morning-cup',
    parameters: { fixture: 'verdicts' },
    expectedText: 'Costs more than new',
  },
  {
    name: 'piece-no-replacement-price',
    path: '/piece/indigo-dinner-plate',
    parameters: { fixture: 'verdicts' },
    expectedText: 'No replacement price',
  },
  {
    name: 'piece-just-arrived',
    path: '/piece/plum-bud-vase',
    parameters: { fixture: 'verdicts' },
    expectedText: 'Log some hours',
  },
  {
    name: 'piece-returned-commission',
    path: '/piece/wedding-platter',
    expectedText: 'Earnings per hour',
  },
  {
    name: 'piece-total-at-return',
    path: '/piece/rice-bowl',
    parameters: { fixture: 'verdicts' },
    expectedText: 'Total at return',
  },
  {
    name: 'piece-no-wage',
    path: '/piece/celadon-tea-bowl',
    parameters: { fixture: 'noWage' },
    expectedText: 'Set wage',
  },
  {
    name: 'piece-long-name',
    path: '/piece/celadon-tea-bowl',
    parameters: { fixture: 'longNames' },
    expectedText: 'Grandmother’s',
  },
  {
    name: 'piece-unbroken-name',
    path: '/piece/indigo-dinner-plate',
    parameters: { fixture: 'longNames' },
    expectedText: 'Meissener',
  },
  {
    name: 'piece-japanese-name',
    path: '/piece/morning-cup',
    parameters: { fixture: 'longNames' },
    expectedText: '萩焼',
  },
  {
    name: 'piece-large-amounts',
    path: '/piece/celadon-tea-bowl',
    parameters: { fixture: 'largeAmounts' },
    expectedText: '12,345,678.90',
  },
  {
    name: 'piece-photos',
    path: '/piece/celadon-tea-bowl',
    parameters: { fixture: 'photos' },
    expectedText: 'Worth mending',
  },
  {
    name: 'piece-photo-viewer',
    path: '/piece/celadon-tea-bowl',
    parameters: { fixture: 'photos' },
    actions: [press('View photo')],
    expectedText: 'Worth mending',
  },
  {
    name: 'piece-missing-photos',
    path: '/piece/celadon-tea-bowl',
    parameters: { fixture: 'missingPhotos' },
    expectedText: 'Worth mending',
  },
  {
    name: 'piece-delete-dialog',
    path: '/piece/celadon-tea-bowl',
    parameters: { fixture: 'longNames' },
    actions: [press('Delete piece')],
    expectedText: 'Goes back on the shelf',
  },
  {
    name: 'piece-card-sheet',
    path: '/piece/celadon-tea-bowl',
    actions: [press('Share')],
    expectedText: 'Include costs',
  },
  {
    name: 'piece-card-failed',
    path: '/piece/celadon-tea-bowl',
    parameters: { fixture: 'longNames', failFiles: true },
    actions: [press('Share', 'Share PDF')],
    expectedText: "Couldn't make the card",
  },
  { name: 'piece-not-found', path: '/piece/unknown', expectedText: 'Piece not found' },
];

export const PIECE_FORM_STATES: ScreenState[] = [
  { name: 'piece-form-new', path: '/piece/new', expectedText: 'New piece' },
  {
    name: 'piece-form-photo',
    path: '/piece/celadon-tea-bowl/edit',
    parameters: { fixture: 'photos' },
    expectedText: 'Remove photo',
  },
  {
    name: 'piece-form-large-amounts',
    path: '/piece/celadon-tea-bowl/edit',
    parameters: { fixture: 'largeAmounts' },
    expectedText: 'Edit piece',
  },
  {
    name: 'piece-form-errors',
    path: '/piece/new',
    actions: [
      press(/^Add owner and fee/),
      fill({ 'Replacement price': '-5', 'Seam length': 'long', Owner: 'x'.repeat(61), Fee: '1e3' }),
      press('Save'),
    ],
    expectedText: 'Give the piece a name',
  },
  {
    name: 'piece-form-failed-save',
    path: '/piece/new',
    parameters: { fixture: 'empty', failWrites: true },
    actions: [fill({ Name: 'Tea bowl' }), press('Save')],
    expectedText: "Couldn't save, try again",
  },
  {
    name: 'piece-form-camera-denied',
    path: '/piece/new',
    parameters: { fixture: 'empty', camera: 'denied' },
    expectedText: 'The camera is off',
  },
  {
    name: 'piece-form-unreadable-photo',
    path: '/piece/new',
    actions: [choose('Choose photo', Buffer.from('not an image'))],
    expectedText: "Couldn't add that photo",
  },
  {
    name: 'piece-form-discard-dialog',
    path: '/piece/new',
    actions: [fill({ Name: 'Tea bowl' }), press('Close')],
    expectedText: 'Discard your changes?',
  },
];

export const ESTIMATE_STATES: ScreenState[] = [
  {
    name: 'estimates',
    path: '/piece/celadon-tea-bowl/estimates',
    expectedText: 'If you finish it in',
  },
  {
    name: 'estimates-no-seam-length',
    path: '/piece/plum-bud-vase/estimates',
    expectedText: 'Add seam length to estimate',
  },
  {
    name: 'estimates-no-jar',
    path: '/piece/celadon-tea-bowl/estimates',
    parameters: { fixture: 'mixedShelf' },
    expectedText: 'No jar on shelf',
  },
  {
    name: 'estimates-jar-sheet',
    path: '/piece/celadon-tea-bowl/estimates',
    parameters: { fixture: 'mixedShelf' },
    actions: [press(/^Gold,/)],
    expectedText: 'Choose a jar',
  },
  {
    name: 'estimates-long-names',
    path: '/piece/celadon-tea-bowl/estimates',
    parameters: { fixture: 'longNames' },
    expectedText: 'Grandmother’s',
  },
  {
    name: 'estimates-large-amounts',
    path: '/piece/celadon-tea-bowl/estimates',
    parameters: { fixture: 'largeAmounts' },
    expectedText: 'on the shelf',
  },
];
