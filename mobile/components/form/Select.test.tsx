import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import '@/locales/i18n';
import { Select } from './Select';

const options = [
  { value: 30, label: '30 days' },
  { value: 60, label: '60 days' },
];

test.each([
  ['with nothing chosen, after the prompt', null, 2],
  ['with a choice made', 30, 1],
])('the iOS wheel gives back the option’s own value %s', (_case, value, position) => {
  const onChange = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Select label="Payment" options={options} value={value} onChange={onChange} />
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByLabelText('Payment'));
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '60', position);
  expect(onChange.mock.calls).toEqual([[60]]);
});
