import { zodResolver } from '@hookform/resolvers/zod';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Platform, ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { Button } from './Button';
import { FormScreen } from './FormScreen';
import { FormTextField } from './FormTextField';
import { SearchField } from './SearchField';
import { SelectField } from './SelectField';
import { SheetScrollView } from './SheetScrollView';
import { SwitchRow } from './SwitchRow';
import { TextField } from './TextField';
import { UiProvider } from './UiProvider';

const schema = z.object({ name: z.string().min(1, 'Business name required') });
const options = Array.from({ length: 50 }, (_, index) => ({
  value: `rate-${index}`,
  label: `Rate ${index}`,
}));

function ProfileForm({ onSave }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: '' } });
  return (
    <FormScreen footer={<Button label="Save" onPress={form.handleSubmit(onSave)} />}>
      <FormTextField control={form.control} name="name" label="Business name" isRequired />
    </FormScreen>
  );
}

test('a form field shows its validation error', async () => {
  render(
    <NavigationContainer>
      <ProfileForm onSave={jest.fn()} />
    </NavigationContainer>,
    { wrapper: UiProvider },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Business name required');
});

test('a password is revealed on request', () => {
  render(<TextField label="Password" isPassword />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('the clear button empties a search field', () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search jobs" value="Alvarez" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('an option of a long list is selected through search', () => {
  const onChange = jest.fn();
  render(<SelectField label="Rate" options={options} value={null} onChange={onChange} />, {
    wrapper: UiProvider,
  });

  fireEvent.press(screen.getByRole('button', { name: 'Rate, Choose' }));
  fireEvent.changeText(screen.getByLabelText('Search options'), 'rate 42');
  fireEvent.press(screen.getByRole('radio', { name: 'Rate 42' }));

  expect(onChange).toHaveBeenCalledWith('rate-42');
});

test('pressing a switch row inverts its value', () => {
  const onChange = jest.fn();
  render(<SwitchRow label="Send me a copy" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Send me a copy' }));

  expect(onChange).toHaveBeenCalledWith(true);
});

test('a loading button ignores presses', () => {
  const onPress = jest.fn();
  render(<Button label="Send" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a field announces its error only on iOS, which has no live regions', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

  render(<TextField label="Email" error="Enter a valid email" />);

  const messages = announce.mock.calls.map(([message]) => message);
  expect(messages).toEqual(Platform.OS === 'ios' ? ['Enter a valid email'] : []);
});

test('a sheet that the keyboard shrinks scrolls to its focused input', () => {
  render(<SheetScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_parent, onSuccess) => onSuccess(0, 300, 320, 52),
  });

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 184, animated: false });
});
