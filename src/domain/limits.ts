/** Input limits. Text lengths count code points. */
export const LIMITS = {
  amount: 999_999_999,
  quantityDecimals: 4,
  nameLength: 60,
  notesLength: 2000,
  reasonLength: 200,
  currencySymbolLength: 5,
  hours: 999,
  hoursIncrement: 0.25,
  curingDays: 60,
  // These two counts keep every storage page under Android's 2 MB read limit.
  materialLinesPerStep: 40,
  completedCuresPerStep: 40,
} as const;
