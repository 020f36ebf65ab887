import { createTestEnvironment } from '../testing/createTestEnvironment';

async function launchFirstTime(localeTags) {
  const environment = await createTestEnvironment({ language: null, localeTags });
  return { ...environment, services: await environment.launchServices() };
}

test("the first launch suggests the device's language", async () => {
  const { services } = await launchFirstTime(['fr-FR', 'uk-UA']);

  expect(services.store.getState().language).toEqual({ language: 'uk', isChosen: false });
});

test('the chosen language survives a restart', async () => {
  const { services, launchServices } = await launchFirstTime(['de-DE']);
  await services.setLanguage('pl');

  const { store } = await launchServices();
  expect(store.getState().language).toEqual({ language: 'pl', isChosen: true });
});

test('German on an Arabic phone is left-to-right', async () => {
  const { services, device } = await launchFirstTime(['ar-SY']);
  expect(device.controls.direction).toBe('rtl');

  await services.setLanguage('de');
  expect(device.controls.direction).toBe('ltr');
});

test("a start-up that cannot read the storage fails in the device's language", async () => {
  const { device, launchServices } = await createTestEnvironment({ localeTags: ['de-DE'] });
  device.storage.getItem = () => Promise.reject(new Error('unreadable'));

  expect((await launchServices()).store.getState()).toMatchObject({
    startup: { status: 'failed' },
    language: { language: 'de' },
  });
});
