import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import '@/locales/i18n';
import { MomentInput } from './MomentInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openPicker(os, props) {
  jest.replaceProperty(Platform, 'OS', os);
  const onChange = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <MomentInput label="When" onChange={onChange} {...props} />
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByLabelText('When'));
  return onChange;
}

const androidDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

afterEach(() => jest.restoreAllMocks());

test('on iOS a day opens at local midnight and is kept only on Done', () => {
  const onChange = openPicker('ios', { value: '2027-01-12' });
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  expect(picker.props.value).toEqual(new Date(2027, 0, 12));
  fireEvent(picker, 'change', { type: 'set' }, new Date(2027, 0, 14, 23, 30));
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByLabelText('Done'));
  expect(onChange).toHaveBeenCalledWith('2027-01-14');
});

test('on Android a deadline is asked as a day and then a time', () => {
  const onChange = openPicker('android', { mode: 'datetime', value: '' });
  androidDialog().onChange({ type: 'set' }, new Date(2027, 0, 14, 9, 0));
  expect(androidDialog()).toMatchObject({ mode: 'time', value: new Date(2027, 0, 14, 9, 0) });
  androidDialog().onChange({ type: 'set' }, new Date(2027, 0, 14, 17, 30, 12));
  expect(onChange.mock.calls).toEqual([[new Date(2027, 0, 14, 17, 30).toISOString()]]);
});

test('on Android a dismissed dialog changes nothing', () => {
  const onChange = openPicker('android', { mode: 'time', value: '14:00' });
  androidDialog().onChange({ type: 'dismissed' }, new Date());
  expect(onChange).not.toHaveBeenCalled();
});
