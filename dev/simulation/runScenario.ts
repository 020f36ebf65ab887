import {
  drawWriteFault,
  requestCorrection,
  runOnPhone,
  signIn,
  tapTimerButton,
} from './cleanerSteps';
import type { WriteFault } from './appProcess';
import {
  addAssignment,
  correctOrVoidEntry,
  decideRequest,
  editPlan,
  issueCode,
  revokeCode,
} from './managerSteps';
import type { SimulatedPhone } from './SimulatedPhone';
import { advanceTime, type World } from './world';

const stepCount = 60;
const minuteMs = 60_000;
const hourMs = 60 * minuteMs;
const clockOffsetsMs = [0, 0, 7 * minuteMs, -30 * minuteMs, hourMs, -3 * hourMs, 26 * hourMs];

const stepWeights = {
  tap: 40,
  requestCorrection: 5,
  syncNow: 6,
  toggleConnection: 7,
  restart: 2,
  signOut: 1,
  jumpClock: 3,
  wait: 10,
  deliverDelayedMessages: 8,
  addAssignment: 7,
  editPlan: 5,
  correctOrVoidEntry: 3,
  decideRequest: 3,
  changeCode: 2,
};

type Step = (world: World, phone: SimulatedPhone, fault: WriteFault | null) => Promise<unknown>;

const steps: Record<keyof typeof stepWeights | 'signIn', Step> = {
  tap: tapTimerButton,
  requestCorrection,
  signIn,
  syncNow: (world, phone, fault) =>
    runOnPhone(world, phone, fault, () => phone.getSession()?.syncNow()),
  toggleConnection: (world, phone, fault) =>
    runOnPhone(world, phone, fault, async () => {
      const { controls } = phone.device;
      controls.update({ isOnline: !controls.getState().isOnline });
    }),
  restart: (_, phone) => phone.restart(),
  signOut: (world, phone, fault) => runOnPhone(world, phone, fault, () => phone.services.signOut()),
  jumpClock: async ({ random }, phone) =>
    phone.device.controls.update({ clockOffsetMs: random.drawItem(clockOffsetsMs) }),
  wait(world) {
    const maxSeconds = world.random.drawBoolean(93) ? 45 * 60 : 16 * 3600;
    return advanceTime(world, world.random.drawInteger(10, maxSeconds) * 1000);
  },
  deliverDelayedMessages: world => world.network.deliverDelayedMessages(),
  addAssignment,
  editPlan,
  correctOrVoidEntry,
  decideRequest,
  changeCode: world => (world.code && world.random.drawBoolean(50) ? revokeCode : issueCode)(world),
};

async function runRandomStep(world: World): Promise<void> {
  const { random } = world;
  const phone = world.phones[random.drawBoolean(65) ? 0 : 1] as SimulatedPhone;
  const mustSignIn = !phone.getSession() && random.drawBoolean(50);
  const stepName = mustSignIn ? 'signIn' : random.drawWeighted(stepWeights);
  world.trace.push(`${phone.name}: step ${stepName}`);
  await steps[stepName](world, phone, random.drawBoolean(25) ? drawWriteFault(world) : null);
  await advanceTime(world, random.drawInteger(1, 20) * 1000);
}

/** Stops every open entry and syncs. A revoked phone signs out on the way, and signs in again. */
async function finishWork(world: World, phone: SimulatedPhone): Promise<void> {
  const hasOpenEntry = async () =>
    (await phone.loadViews()).some(view => /running|paused/.test(view.status));
  for (let round = 0; round < 2; round++) {
    if (!phone.getSession()) await signIn(world, phone, null);
    await steps.syncNow(world, phone, null);
    for (let tapCount = 0; tapCount < 10 && (await hasOpenEntry()); tapCount++) {
      await tapTimerButton(world, phone, null, true);
      // Ends the wait for a hanging position.
      await advanceTime(world, 10_000);
    }
  }
}

/** Ends all faults, and gives both phones the chance to send everything. */
async function recover(world: World): Promise<void> {
  world.trace.push('recovery');
  world.network.setFaultPercent(0);
  await world.network.deliverDelayedMessages();
  if (!world.code) await issueCode(world);
  for (const phone of world.phones) {
    phone.device.controls.update({ isOnline: true, clockOffsetMs: 0 });
    await world.network.waitUntilIdle();
  }
  await advanceTime(world, 10_000);
  for (const phone of world.phones) await finishWork(world, phone);
  for (const phone of world.phones) await steps.syncNow(world, phone, null);
}

export async function runScenario(world: World): Promise<void> {
  await issueCode(world);
  for (let count = 0; count < 3; count++) await addAssignment(world);
  for (const phone of world.phones) await signIn(world, phone, null);
  world.network.setFaultPercent(world.random.drawInteger(0, 50));
  for (let index = 0; index < stepCount; index++) await runRandomStep(world);
  await recover(world);
}
