import type { Profile } from '../domain/types';
import type { Transaction } from './database';
import { accounts } from './schema';

export type Account = typeof accounts.$inferSelect;

export async function findAccount(tx: Transaction): Promise<Account | undefined> {
  return tx.select().from(accounts).get();
}

/** Stores `profile` as an account whose plan has not been pulled yet. */
export async function resetAccount(tx: Transaction, profile: Profile): Promise<void> {
  await tx.delete(accounts);
  await tx.insert(accounts).values({ id: 1, profile });
}

export async function updateAccount(
  tx: Transaction,
  changes: Partial<Omit<Account, 'id'>>,
): Promise<void> {
  await tx.update(accounts).set(changes);
}
