import type { Schemas } from '@klarzeit/common';
import { findAccount, resetAccount } from '../db/accountRepository';
import { openDatabase, type Database } from '../db/database';
import { deleteSentRecords } from '../db/planRepository';
import { countSyncOps } from '../db/syncOpRepository';
import type { Device } from '../device/Device';
import type { Profile } from '../domain/types';
import { storageKeys } from './storageKeys';

// The token is written last at sign-in and deleted first at sign-out. So an employeeId without a
// token means that one of the two was interrupted, and `eraseEmployeeData` finishes the clean-up.

export type StoredEmployee = { token: string; profile: Profile; database: Database };

/** The keychain failed to return the token, as after Android has lost the key that encrypts it. */
export class TokenUnreadableError extends Error {
  constructor(cause: unknown) {
    super(`keychain.getToken failed: ${String(cause)}`);
  }
}

function readToken({ keychain }: Device): Promise<string | null> {
  return keychain.getToken().catch(error => Promise.reject(new TokenUnreadableError(error)));
}

function getFileName(employeeId: string): string {
  return `employee-${employeeId}.sqlite`;
}

export async function storeEmployee(
  device: Device,
  { token, employee, company }: Schemas['PhoneSession'],
): Promise<StoredEmployee> {
  // The device's offset applies only until the first pull.
  const offsetMinutes = device.clock.getUtcOffsetMinutes(device.clock.now());
  const profile = { employee, company, utcOffsets: [{ from: 0, offsetMinutes }] };
  await device.keychain.deleteToken();
  await device.storage.setItem(storageKeys.employeeId, employee.id);
  const database = await openDatabase(device.sqlite, getFileName(employee.id));
  try {
    await database.runTransaction(tx => resetAccount(tx, profile));
    await device.keychain.setToken(token);
  } catch (error) {
    await database.close();
    throw error;
  }
  return { token, profile, database };
}

/** Returns null when no employee is signed in. */
export async function loadEmployee(device: Device): Promise<StoredEmployee | null> {
  const employeeId = await device.storage.getItem(storageKeys.employeeId);
  const token = employeeId && (await readToken(device));
  if (!employeeId || !token) return null;
  const database = await openDatabase(device.sqlite, getFileName(employeeId));
  const account = await database.runTransaction(findAccount);
  if (account) return { token, profile: account.profile, database };
  await database.close();
  return null;
}

/** Deletes the token, the plan and all sent records. Unsent ops wait for the next sign-in. */
export async function eraseEmployeeData(device: Device): Promise<void> {
  // Also needed on first launch: iOS keeps keychain items across a reinstall.
  await device.keychain.deleteToken();
  const employeeId = await device.storage.getItem(storageKeys.employeeId);
  if (!employeeId) return;

  const database = await openDatabase(device.sqlite, getFileName(employeeId));
  const pendingCount = await database
    .runTransaction(async tx => {
      await deleteSentRecords(tx);
      return countSyncOps(tx);
    })
    .finally(database.close);
  if (pendingCount === 0) await device.sqlite.delete(getFileName(employeeId));
  await device.storage.removeItem(storageKeys.employeeId);
}
