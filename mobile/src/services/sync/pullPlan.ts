import { parsePlan } from '../../api/parsePlan';
import type { PhoneApi } from '../../api/phoneApi';
import { findAccount, updateAccount } from '../../db/accountRepository';
import { replaceRecords } from '../../db/planRepository';
import { toLocalDate } from '../../domain/companyTime';
import { getMonthRange, getPlanRange } from '../../domain/planRange';
import { setProfile } from '../../store/authSlice';
import { getViewContext, type SessionContext } from '../context';

export async function pullPlan(context: SessionContext, api: PhoneApi): Promise<void> {
  const { device, store, database } = context;
  const { now, utcOffsets } = getViewContext(context);
  const range = getPlanRange(toLocalDate(now, utcOffsets));
  const account = await database.runTransaction(findAccount);
  const reply = await api.getPlan(
    range,
    account?.planFrom === range.from ? account.planEtag : null,
  );
  const lastSyncAt = device.clock.now();
  if (!reply) {
    await database.runTransaction(tx => updateAccount(tx, { lastSyncAt }));
    return;
  }

  const { profile, ...records } = parsePlan(reply.plan);
  await database.runTransaction(async tx => {
    await replaceRecords(tx, records, getMonthRange(range.from, 0).from);
    await updateAccount(tx, { profile, planFrom: range.from, planEtag: reply.etag, lastSyncAt });
  });
  if (!context.isClosed()) store.dispatch(setProfile(profile));
}
