function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a duration as h:mm, dropping an incomplete minute: 6300 is "1:45". */
export function formatDuration(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}`;
}

/** Formats a duration as hh:mm:ss: 4328 is "01:12:08". */
export function formatTimer(seconds: number): string {
  const parts = [seconds / 3600, (seconds / 60) % 60, seconds % 60];
  return parts.map(part => padToTwoDigits(Math.floor(part))).join(':');
}
