import { fill, press, type ScreenState } from './screenState';

export const SHELF_STATES: ScreenState[] = [
  { name: 'shelf', path: '/shelf', expectedText: 'Keshifun 24k' },
  {
    name: 'shelf-empty',
    path: '/shelf',
    parameters: { fixture: 'empty' },
    expectedText: 'Shelf is empty — add a jar',
  },
  {
    name: 'shelf-filtered-empty',
    path: '/shelf?filter=archived',
    expectedText: 'No archived jars',
  },
  {
    name: 'shelf-archived',
    path: '/shelf?filter=archived',
    parameters: { fixture: 'mixedShelf' },
    expectedText: 'Fine tin',
  },
  {
    name: 'shelf-long-names',
    path: '/shelf',
    parameters: { fixture: 'longNames' },
    expectedText: 'Joboji',
  },
  {
    name: 'shelf-large-amounts',
    path: '/shelf',
    parameters: { fixture: 'largeAmounts' },
    expectedText: '4 jars',
  },
];

export const JAR_STATES: ScreenState[] = [
  { name: 'jar', path: '/jar/gold', expectedText: 'Use it' },
  {
    name: 'jar-archived',
    path: '/jar/tin',
    parameters: { fixture: 'mixedShelf' },
    expectedText: 'Unarchive jar',
  },
  {
    name: 'jar-long-label',
    path: '/jar/lacquer',
    parameters: { fixture: 'longNames' },
    expectedText: 'Joboji',
  },
  {
    name: 'jar-large-amounts',
    path: '/jar/gold',
    parameters: { fixture: 'largeAmounts' },
    expectedText: 'Keshifun 24k',
  },
  { name: 'jar-new', path: '/jar/new?material=gold', expectedText: 'New jar' },
  {
    name: 'jar-errors',
    path: '/jar/new?material=gold',
    actions: [
      press('Work out price from a pack'),
      fill({ 'Pack size': '0.12345', 'Low threshold': '1.2.3', 'Restock amount': '0,5,' }),
      press('Save'),
    ],
    expectedText: 'Give the jar a label',
  },
  {
    name: 'jar-restock-sheet',
    path: '/jar/gold',
    actions: [press('Restock'), fill({ 'Pack price': '110' })],
    expectedText: 'Weighted average',
  },
  {
    name: 'jar-restock-errors',
    path: '/jar/silver',
    parameters: { fixture: 'longNames' },
    actions: [press('Restock'), fill({ 'Amount added': '', 'Pack price': '1,250' }), press('Save')],
    expectedText: 'Enter how much you added',
  },
  {
    name: 'jar-adjust-sheet',
    path: '/jar/gold',
    actions: [press('Adjust stock', 'Save')],
    expectedText: 'Give a reason for the change',
  },
  {
    name: 'jar-delete-dialog',
    path: '/jar/tin',
    actions: [press('Delete jar')],
    expectedText: 'Delete Fine tin?',
  },
  { name: 'jar-not-found', path: '/jar/unknown', expectedText: 'Jar not found' },
];
