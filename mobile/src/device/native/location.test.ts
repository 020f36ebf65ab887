import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { checkMultiple } from 'react-native-permissions';
import { createLocation } from './location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const timeoutMs = 10_000;

function createResponse(accuracy, fields = {}) {
  return { coords: { latitude: 50.9, longitude: 6.9, accuracy }, timestamp: Date.now(), ...fields };
}

/** Starts a request and lets its permission check finish. */
async function startRequest(location = createLocation()) {
  const position = location.getPosition(timeoutMs);
  await jest.advanceTimersByTimeAsync(0);
  return { position };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('asks for no position without permission', async () => {
  checkMultiple.mockResolvedValueOnce({ location: 'blocked' });

  expect(await createLocation().getPosition(timeoutMs)).toBeNull();
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test('the library never shows the permission dialog or tracks in the background', () => {
  createLocation();

  expect(Geolocation.setRNConfiguration.mock.calls[0][0]).toMatchObject({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  function getRequest(enableHighAccuracy) {
    const [succeed, fail, options] = Geolocation.getCurrentPosition.mock.calls.find(
      call => call[2].enableHighAccuracy === enableHighAccuracy,
    );
    return { succeed, fail, options };
  }

  test('accepts no cached position', async () => {
    await startRequest();

    expect([getRequest(true), getRequest(false)].map(({ options }) => options.maximumAge)).toEqual([
      0, 0,
    ]);
  });

  test('waits for GPS after a coarse position', async () => {
    const { position } = await startRequest();

    getRequest(false).succeed(createResponse(800));
    await jest.advanceTimersByTimeAsync(3000);
    getRequest(true).succeed(createResponse(8));

    expect(await position).toEqual({ lat: 50.9, lng: 6.9, accuracyM: 8, mocked: false });
  });

  test('with approximate permission, returns the coarse position at once', async () => {
    const { position } = await startRequest();

    getRequest(true).fail({ code: 2 });
    getRequest(false).succeed(createResponse(2000));

    expect(await position).toMatchObject({ accuracyM: 2000 });
  });

  test("indoors, returns the coarse position before the caller's deadline", async () => {
    const { position } = await startRequest();

    getRequest(false).succeed(createResponse(300));
    await jest.advanceTimersByTimeAsync(timeoutMs - 1);

    expect(await position).toMatchObject({ accuracyM: 300 });
  });

  test('returns null when both providers fail', async () => {
    const { position } = await startRequest();

    getRequest(true).fail({ code: 2 });
    getRequest(false).fail({ code: 2 });

    expect(await position).toBeNull();
  });

  test('reports a mock location', async () => {
    const { position } = await startRequest();

    getRequest(true).succeed(createResponse(5, { mocked: true }));

    expect(await position).toMatchObject({ mocked: true });
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  const emitResponse = response => Geolocation.watchPosition.mock.lastCall[0](response);

  test.each([
    ['cached', () => createResponse(5, { timestamp: Date.now() - 60_000 })],
    ['invalid', () => createResponse(-1)],
  ])('ignores a position that is %s', async (_, createIgnoredResponse) => {
    const { position } = await startRequest();

    emitResponse(createIgnoredResponse());
    emitResponse(createResponse(20));

    expect(await position).toMatchObject({ accuracyM: 20 });
  });

  test('stops watching at the deadline', async () => {
    const { position } = await startRequest();

    await jest.advanceTimersByTimeAsync(timeoutMs);

    expect(await position).toBeNull();
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  test('ignores a position that arrives after the app was suspended past the deadline', async () => {
    const { position } = await startRequest();
    emitResponse(createResponse(300));

    jest.setSystemTime(Date.now() + 3_600_000);
    emitResponse(createResponse(5));

    expect(await position).toMatchObject({ accuracyM: 300 });
  });

  test('overlapping calls share one watch', async () => {
    const location = createLocation();
    const requests = [await startRequest(location), await startRequest(location)];

    emitResponse(createResponse(20));

    expect(await requests[1].position).toBe(await requests[0].position);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  test('a later call gets a new position', async () => {
    const location = createLocation();
    const firstRequest = await startRequest(location);
    emitResponse(createResponse(20));
    await firstRequest.position;

    const { position } = await startRequest(location);
    emitResponse(createResponse(30));

    expect(await position).toMatchObject({ accuracyM: 30 });
  });
});
