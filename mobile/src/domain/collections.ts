export function sumBy<T>(items: T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns a copy of `items` in ascending order of `getValue`. */
export function sortBy<T>(items: T[], getValue: (item: T) => number): T[] {
  return [...items].sort((a, b) => getValue(a) - getValue(b));
}
