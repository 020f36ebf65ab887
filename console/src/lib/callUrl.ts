/** The trunk prefix (0) is dialled in "(0)221 123", but not after a country code. */
export function getCallUrl(phone: string): string {
  return `tel:${phone.replace(/^((?:\+|00)\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}
