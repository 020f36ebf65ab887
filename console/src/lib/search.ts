function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replaceAll('ł', 'l')
    .replaceAll('ß', 'ss');
}

/** Tells whether `texts` hold every word of `search`, ignoring case and accents. */
export function matchesSearch(search: string, ...texts: (string | null | undefined)[]): boolean {
  const foldedText = foldText(texts.join(' '));
  return foldText(search)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
}
