import { fill, press, type ScreenState } from './screenState';

export const WORKSHOP_STATES: ScreenState[] = [
  { name: 'workshop', path: '/workshop', expectedText: 'One more day' },
  {
    name: 'workshop-empty',
    path: '/workshop',
    parameters: { fixture: 'empty' },
    expectedText: 'Nothing is curing',
  },
  {
    name: 'workshop-due-today',
    path: '/workshop',
    actions: [press(/^Due today,/)],
    expectedText: 'Due today or overdue',
  },
  {
    name: 'workshop-ready-cures',
    path: '/workshop',
    parameters: { fixture: 'readyCures' },
    expectedText: 'Take all out',
  },
  {
    name: 'workshop-undo-toast',
    path: '/workshop',
    parameters: { fixture: 'readyCures' },
    actions: [press('Take out, Indigo dinner plate')],
    expectedText: 'Undo',
  },
  {
    name: 'workshop-long-names',
    path: '/workshop',
    parameters: { fixture: 'longNames' },
    actions: [press(/^One more day,/)],
    expectedText: 'Undo',
  },
  {
    name: 'workshop-large-amounts',
    path: '/workshop',
    parameters: { fixture: 'largeAmounts' },
    expectedText: 'Curing box',
  },
  {
    name: 'workshop-notifications-denied',
    path: '/workshop',
    parameters: { fixture: 'showcase', notifications: 'denied' },
    expectedText: 'Open settings',
  },
  {
    name: 'workshop-rate-error',
    path: '/workshop',
    actions: [fill({ 'Hourly wage': '-20', 'Daily curing cost': '1' })],
    expectedText: "This can't be negative",
  },
];
