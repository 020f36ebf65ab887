/** Trims `text`, drops bidi marks and maps Arabic digits and separators to ASCII. */
export function normalizeInput(text: string): string {
  return text
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/[٫،]/g, ',')
    .replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim();
}

/** Returns HH:mm for "8", "830", "0830", "8:30", "8.30" or "8:30 Uhr", or null. */
export function parseWallTime(text: string): string | null {
  const match = /^(\d{1,2})(?:[:.,h ]?(\d{2}))?\s*(?:uhr|h)?$/i.exec(normalizeInput(text));
  if (!match) return null;
  const [, hours = '', minutes = '00'] = match;
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  if (time === '24:00') return '00:00';
  return Number(hours) < 24 && Number(minutes) < 60 ? time : null;
}
