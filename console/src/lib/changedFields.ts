/** Returns the fields that differ, so that a save leaves a second manager's edits of the others. */
export function pickChangedFields<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialValues[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
