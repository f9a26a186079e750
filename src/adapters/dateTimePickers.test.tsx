import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

import { DialogDateTimePicker } from './DialogDateTimePicker';
import { InlineDateTimePicker } from './InlineDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const { open, dismiss } = jest.requireMock(
  '@react-native-community/datetimepicker',
).DateTimePickerAndroid;

const INITIAL_VALUE = new Date(2027, 2, 1, 9, 30);
const PICKED_DATE = new Date(2027, 2, 5, 9, 30);
const PICKED_DATE_TIME = new Date(2027, 2, 5, 18, 45);

const onChange = jest.fn();
const onClose = jest.fn();
const props: DateTimePickerProps = {
  mode: 'datetime',
  label: 'Curing start',
  value: INITIAL_VALUE,
  colorScheme: 'dark',
  accentColor: '#D9BE7E',
  onChange,
  onClose,
};

beforeEach(() => jest.clearAllMocks());

describe('InlineDateTimePicker', () => {
  it("draws an inline picker in the app's colours", () => {
    render(<InlineDateTimePicker {...props} maximumDate={PICKED_DATE} />);
    expect(screen.getByLabelText('Curing start').props).toMatchObject({
      display: 'inline',
      mode: 'datetime',
      value: INITIAL_VALUE,
      maximumDate: PICKED_DATE,
      themeVariant: 'dark',
      accentColor: '#D9BE7E',
    });
  });

  it('reports a change and stays open', () => {
    render(<InlineDateTimePicker {...props} />);
    fireEvent(screen.getByLabelText('Curing start'), 'valueChange', {}, PICKED_DATE);
    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('DialogDateTimePicker', () => {
  const getDialogOptions = () => open.mock.lastCall[0];
  const confirmDialog = (date: Date) => act(async () => getDialogOptions().onValueChange({}, date));
  const cancelDialog = () => act(async () => getDialogOptions().onDismiss());

  it('opens the date dialog on mount', () => {
    render(<DialogDateTimePicker {...props} maximumDate={PICKED_DATE} />);
    expect(getDialogOptions()).toMatchObject({
      mode: 'date',
      value: INITIAL_VALUE,
      maximumDate: PICKED_DATE,
    });
  });

  it('reports the date, then closes, in date mode', async () => {
    render(<DialogDateTimePicker {...props} mode="date" />);
    await confirmDialog(PICKED_DATE);
    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
    expect(onClose.mock.invocationCallOrder[0]).toBeGreaterThan(
      onChange.mock.invocationCallOrder[0],
    );
  });

  it('opens the time dialog on the picked date in datetime mode', async () => {
    render(<DialogDateTimePicker {...props} />);
    await confirmDialog(PICKED_DATE);
    expect(getDialogOptions()).toMatchObject({ mode: 'time', value: PICKED_DATE });
  });

  it('reports one change after both dialogs', async () => {
    render(<DialogDateTimePicker {...props} />);
    await confirmDialog(PICKED_DATE);
    await confirmDialog(PICKED_DATE_TIME);
    expect(onChange.mock.calls).toEqual([[PICKED_DATE_TIME]]);
  });

  it('limits the picked time to maximumDate', async () => {
    render(<DialogDateTimePicker {...props} maximumDate={PICKED_DATE} />);
    await confirmDialog(PICKED_DATE);
    await confirmDialog(PICKED_DATE_TIME);
    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it.each([
    ['the date dialog is cancelled', cancelDialog],
    [
      'the time dialog is cancelled',
      async () => {
        await confirmDialog(PICKED_DATE);
        await cancelDialog();
      },
    ],
    ['the dialog cannot open', () => act(async () => getDialogOptions().onError(new Error()))],
  ])('closes without a change when %s', async (_name, endDialog) => {
    render(<DialogDateTimePicker {...props} />);
    await endDialog();
    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not reopen on a re-render', () => {
    render(<DialogDateTimePicker {...props} />);
    screen.rerender(<DialogDateTimePicker {...props} value={PICKED_DATE} onChange={jest.fn()} />);
    expect(open).toHaveBeenCalledTimes(1);
  });

  it('calls the latest onChange', async () => {
    render(<DialogDateTimePicker {...props} mode="date" onChange={jest.fn()} />);
    screen.rerender(<DialogDateTimePicker {...props} mode="date" />);
    await confirmDialog(PICKED_DATE);
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it('dismisses its dialog without a callback when unmounted', async () => {
    render(<DialogDateTimePicker {...props} />);
    screen.unmount();
    await cancelDialog();
    expect(dismiss).toHaveBeenCalledWith('date');
    expect(onClose).not.toHaveBeenCalled();
  });
});
