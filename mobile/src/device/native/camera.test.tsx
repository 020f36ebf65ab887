import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Camera as VisionCamera, useCameraDevice } from 'react-native-vision-camera';
import { createCamera } from './camera';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useCodeScanner: codeScanner => codeScanner,
}));
jest.useFakeTimers();

const { QrScanner } = createCamera();

function renderScanner(device) {
  useCameraDevice.mockReturnValue(device);
  const props = { isActive: true, isTorchOn: true, onScan: jest.fn(), onError: jest.fn() };
  const { rerender } = render(<QrScanner {...props} />);
  return { ...props, rerender: () => rerender(<QrScanner {...props} />) };
}

const getCameraProps = () => VisionCamera.mock.lastCall[0];

test('passes on the content of the first readable code', () => {
  const { onScan } = renderScanner({ hasTorch: true });

  getCameraProps().codeScanner.onCodeScanned([{ type: 'qr' }, { type: 'qr', value: 'K7MP4XTA' }]);

  expect(onScan.mock.calls).toEqual([['K7MP4XTA']]);
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('with hasTorch %s the torch is %s', (hasTorch, expectedTorch) => {
  renderScanner({ hasTorch });

  expect(getCameraProps().torch).toBe(expectedTorch);
});

test('reports a phone without a camera', () => {
  const { onError } = renderScanner(undefined);

  jest.runOnlyPendingTimers();

  expect(onError).toHaveBeenCalled();
});

test('a camera that is listed late is no error', () => {
  const { onError, rerender } = renderScanner(undefined);

  useCameraDevice.mockReturnValue({ hasTorch: true });
  rerender();
  jest.runOnlyPendingTimers();

  expect(onError).not.toHaveBeenCalled();
});

test('releases the camera while the app is in the background', () => {
  renderScanner({ hasTorch: true });
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  AppState.currentState = 'background';
  act(() => onAppStateChange('background'));

  expect(getCameraProps().isActive).toBe(false);
});
