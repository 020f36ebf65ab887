import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

/** Returns the scroll view's `scrollTo`, after the keyboard has opened for a field at y = 500. */
function openKeyboard() {
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_ancestor, onSuccess) => onSuccess(0, 500) });
  render(<FormScrollView testID="form" />);
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  // Jest's ScrollView mock has no content view to assign.
  scrollView.props.innerViewRef.current = {};
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  return scrollView.scrollTo;
}

beforeEach(() => jest.clearAllMocks());

test('the keyboard scrolls the focused field and its label to the top', () => {
  expect(openKeyboard()).toHaveBeenCalledWith({ y: 460 });
});

test('it scrolls again when it shrinks after the keyboard event, as on Android', () => {
  const scrollTo = openKeyboard().mockClear();

  fireEvent(screen.getByTestId('form'), 'layout');

  expect(scrollTo).toHaveBeenCalledWith({ y: 460 });
});

test('it keeps its position when it grows after the keyboard has closed', () => {
  const scrollTo = openKeyboard().mockClear();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  fireEvent(screen.getByTestId('form'), 'layout');

  expect(scrollTo).not.toHaveBeenCalled();
});
