import { encodeSignInQr } from '@klarzeit/common';
import { screen } from '@testing-library/react-native';
import { press, renderSignedOutApp, runAndSettle } from '../../testing/renderApp';

async function openScanner() {
  const environment = await renderSignedOutApp();
  await press('Scan QR');
  const { controls, camera } = environment.device;
  return {
    ...environment,
    scanQr: content => runAndSettle(() => controls.scanQr(content)),
    getCameraProps: () => screen.UNSAFE_getByType(camera.QrScanner).props,
  };
}

test('scanning a card signs in', async () => {
  const { scanQr, code } = await openScanner();

  await scanQr(encodeSignInQr(code));

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a foreign QR code is explained and costs no attempt', async () => {
  const { scanQr, api } = await openScanner();

  await scanQr('https://example.org/');

  expect(screen.getByRole('alert')).toHaveTextContent('This is not a Klarzeit card.');
  expect(api.requests).toEqual([]);
});

test('a refused card that stays in view costs one attempt', async () => {
  const { scanQr, api } = await openScanner();

  await scanQr(encodeSignInQr('AAAA2222'));
  await scanQr(encodeSignInQr('AAAA2222'));

  expect(screen.getByRole('alert')).toHaveTextContent('Code not recognised.');
  expect(api.requests).toHaveLength(1);
});

test('the light button turns the torch on', async () => {
  const { getCameraProps } = await openScanner();

  await press('Turn light on');

  expect(getCameraProps().isTorchOn).toBe(true);
});

test('a phone without a camera says so', async () => {
  const { getCameraProps } = await openScanner();

  await runAndSettle(getCameraProps().onError);

  expect(screen.getByRole('heading', { name: 'The camera is not available.' })).toBeOnTheScreen();
});

test('a camera that failed can be tried again', async () => {
  const { getCameraProps, scanQr, code } = await openScanner();
  await runAndSettle(getCameraProps().onError);

  await press('Try again');
  await scanQr(encodeSignInQr(code));

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('"Type the code" returns to the code field', async () => {
  await openScanner();

  await press('Type the code');

  expect(screen.getByLabelText('Your code')).toBeOnTheScreen();
});
