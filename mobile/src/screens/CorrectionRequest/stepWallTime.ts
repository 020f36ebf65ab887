import { parseWallTime } from '@klarzeit/common';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const minuteStep = 5;

/** Text that is no time steps from noon, so that the buttons always lead back to a valid time. */
function toDayjs(text: string) {
  return dayjs.utc(`1970-01-02T${parseWallTime(text) ?? '12:00'}`);
}

export function stepHour(text: string, sign: 1 | -1): string {
  return toDayjs(text).add(sign, 'hour').format('HH:mm');
}

/** Moves to the next multiple of five minutes in the direction of `sign`. */
export function stepMinutes(text: string, sign: 1 | -1): string {
  const time = toDayjs(text);
  const round = sign === 1 ? Math.floor : Math.ceil;
  return time.minute((round(time.minute() / minuteStep) + sign) * minuteStep).format('HH:mm');
}
