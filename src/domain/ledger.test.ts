import { createEmptyLedger } from './ledger';

it("starts with rates of 0, reminders on and the phone's currency", () => {
  const { settings } = createEmptyLedger({ currencySymbol: '¥', currencyFractionDigits: 0 });
  expect(settings).toMatchObject({
    hourlyWage: 0,
    dailyCuringCost: 0,
    remindersOn: true,
    trackingAsked: false,
    currencySymbol: '¥',
    currencyFractionDigits: 0,
  });
});
