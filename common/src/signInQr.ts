/** The prefix tells a Klarzeit card from a foreign QR code, which must not cost a sign-in attempt. */
const signInQrPrefix = 'KLARZEIT:';

export function encodeSignInQr(code: string): string {
  return signInQrPrefix + code;
}

/** Returns the sign-in code in `content`, or null for a foreign QR code. */
export function decodeSignInQr(content: string): string | null {
  return content.startsWith(signInQrPrefix) ? content.slice(signInQrPrefix.length) : null;
}
