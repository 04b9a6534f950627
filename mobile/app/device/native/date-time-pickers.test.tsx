import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { i18n } from '@/locales/i18n';

import { AndroidDateTimePicker, IosDateTimePicker } from './date-time-pickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@/app/runtime/runtime-context', () => ({ useAppRuntime: () => ({ device: {} }) }));

const MAXIMUM_VALUE = new Date('2027-01-08T10:30+07:00');
const EARLIER_VALUE = new Date('2027-01-07T21:15+07:00');

function buildProps() {
  return {
    title: 'Transfer time',
    initialValue: MAXIMUM_VALUE,
    maximumValue: MAXIMUM_VALUE,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

function renderPicker(Picker) {
  const props = buildProps();
  render(<Picker {...props} />);
  return props;
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe('AndroidDateTimePicker', () => {
  it('asks for a date and then a time on that date, in Bangkok time', () => {
    renderPicker(AndroidDateTimePicker);

    getOpenDialog().onValueChange({}, EARLIER_VALUE);

    expect(DateTimePickerAndroid.open.mock.calls.flat()).toMatchObject([
      { mode: 'date', timeZoneName: 'Asia/Bangkok', maximumDate: MAXIMUM_VALUE },
      { mode: 'time', timeZoneName: 'Asia/Bangkok', value: EARLIER_VALUE },
    ]);
  });

  it.each([
    { time: '09:00', expected: '09:00' },
    { time: '23:00', expected: '10:30' },
  ])('confirms $time as $expected when the maximum is 10:30', ({ time, expected }) => {
    const { onConfirm } = renderPicker(AndroidDateTimePicker);
    getOpenDialog().onValueChange({}, MAXIMUM_VALUE);

    getOpenDialog().onValueChange({}, new Date(`2027-01-08T${time}+07:00`));

    expect(onConfirm).toHaveBeenCalledWith(new Date(`2027-01-08T${expected}+07:00`));
  });

  it('cancels when the time dialog is dismissed', () => {
    const { onCancel } = renderPicker(AndroidDateTimePicker);
    getOpenDialog().onValueChange({}, EARLIER_VALUE);

    getOpenDialog().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when its parent renders again', () => {
    renderPicker(AndroidDateTimePicker);

    screen.rerender(<AndroidDateTimePicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes both dialogs on unmount', () => {
    renderPicker(AndroidDateTimePicker);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date'], ['time']]);
  });
});

describe('IosDateTimePicker', () => {
  it('shows Bangkok time up to the maximum', () => {
    renderPicker(IosDateTimePicker);

    expect(DateTimePicker.mock.lastCall[0]).toMatchObject({
      timeZoneName: 'Asia/Bangkok',
      maximumDate: MAXIMUM_VALUE,
    });
  });

  it('confirms the selected value on Done', async () => {
    const { onConfirm } = renderPicker(IosDateTimePicker);
    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, EARLIER_VALUE));

    await userEvent.press(screen.getByRole('button', { name: i18n.t('common.done') }));

    expect(onConfirm.mock.calls).toEqual([[EARLIER_VALUE]]);
  });

  it('cancels when the sheet is closed', async () => {
    const { onCancel } = renderPicker(IosDateTimePicker);

    await userEvent.press(screen.getByRole('button', { name: i18n.t('common.close') }));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
