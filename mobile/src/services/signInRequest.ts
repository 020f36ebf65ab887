import type { Schemas } from '@klarzeit/common';
import { ApiRequestError, createPhoneApi, type ApiFailure } from '../api/phoneApi';
import type { Device } from '../device/Device';
import { storageKeys } from './storageKeys';

export type SignInErrorCode =
  | 'incomplete'
  | 'foreign_qr'
  | 'not_recognised'
  | 'revoked'
  | 'rate_limited'
  | 'offline'
  | 'server'
  | 'storage';

export type SignInError = { code: SignInErrorCode; retryAfterSeconds?: number };

const errorCodesByFailure: Record<ApiFailure, SignInErrorCode> = {
  unauthorized: 'not_recognised',
  revoked: 'revoked',
  rate_limited: 'rate_limited',
  unreachable: 'offline',
  server: 'server',
};

async function getDeviceId({ storage, createId }: Device): Promise<string> {
  const storedId = await storage.getItem(storageKeys.deviceId);
  if (storedId) return storedId;
  const deviceId = createId();
  await storage.setItem(storageKeys.deviceId, deviceId);
  return deviceId;
}

/** Exchanges `code` for a token. Rejects only when the device's storage fails. */
export async function requestSignIn(
  device: Device,
  code: string,
): Promise<Schemas['PhoneSession'] | SignInError> {
  const deviceId = await getDeviceId(device);
  try {
    return await createPhoneApi(device.network).signInWithCode({ code, deviceId });
  } catch (error) {
    if (!(error instanceof ApiRequestError)) throw error;
    return { code: errorCodesByFailure[error.failure], retryAfterSeconds: error.retryAfterSeconds };
  }
}
