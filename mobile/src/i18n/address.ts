/** Keeps a line break from separating a German postal code from its city. */
export function formatAddress(address: string): string {
  return address.replace(/(\d{5}) /, '$1\u00A0');
}
