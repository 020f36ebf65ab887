import { screen } from '@testing-library/react-native';
import {
  press,
  renderSignedInApp,
  renderSignedOutApp,
  restartApp,
  updateDevice,
} from '../../testing/renderApp';

async function switchLanguageInSettings(nativeName) {
  await press('Settings', 'tab');
  await press(/Language/);
  await press(nativeName, 'radio');
}

test('the first launch lists nine languages and preselects that of the device', async () => {
  await renderSignedOutApp({ language: null, localeTags: ['uk-UA'] });

  expect(screen.getAllByRole('radio')).toHaveLength(9);
  expect(screen.getByRole('radio', { name: 'Українська' })).toBeChecked();
});

test('the first launch previews a language before Continue', async () => {
  await renderSignedOutApp({ language: null });

  await press('Türkçe', 'radio');

  expect(screen.getByRole('heading', { name: 'Dilinizi seçin' })).toBeOnTheScreen();
});

test('the language pick is not shown again after a restart', async () => {
  const environment = await renderSignedOutApp({ language: null });
  await press('Deutsch', 'radio');
  await press('Weiter');

  await restartApp(environment);

  expect(screen.getByText('Willkommen bei Klarzeit')).toBeOnTheScreen();
});

test('the language can be changed before signing in', async () => {
  await renderSignedOutApp();

  await press('English');
  await press('Polski', 'radio');
  await press('Wstecz');

  expect(screen.getByText('Witamy w Klarzeit')).toBeOnTheScreen();
});

test('acceptance check 9: Arabic switches the running app to right-to-left', async () => {
  const { device } = await renderSignedInApp();

  await switchLanguageInSettings('العربية');
  await press('رجوع');
  await press('اليوم', 'tab');

  expect(screen.getByTestId('root')).toHaveStyle({ direction: 'rtl' });
  expect(screen.getByText('الثلاثاء، 12 يناير')).toHaveStyle({ fontFamily: 'Noto Sans Arabic' });
  expect(screen.getByRole('button', { name: 'ابدأ' })).toBeOnTheScreen();
  expect(device.controls.direction).toBe('rtl');
});

test('a time range stays left-to-right in Arabic', async () => {
  await renderSignedInApp(undefined, { language: 'ar' });

  expect(screen.getByText('\u206608:00–10:00\u2069')).toBeOnTheScreen();
});

test('German on an Arabic phone is left-to-right', async () => {
  await renderSignedInApp(undefined, { language: 'de', localeTags: ['ar-SY'] });

  expect(screen.getByTestId('root')).toHaveStyle({ direction: 'ltr' });
  expect(screen.getByText('Dienstag, 12. Januar')).toBeOnTheScreen();
});

test('a full disk does not stop the first launch', async () => {
  const environment = await renderSignedOutApp({ language: null });
  await updateDevice(environment, { isDiskFull: true });

  await press('Continue');

  expect(screen.getByText('Welcome to Klarzeit')).toBeOnTheScreen();
});
