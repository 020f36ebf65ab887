import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

test('the keyboard scrolls the focused field and its label to the top', () => {
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_ancestor, onSuccess) => onSuccess(0, 500) });
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  // Jest's ScrollView mock has no content view to assign.
  scrollView.props.innerViewRef.current = {};

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 460 });
});
