/** Returns the fields that a form changed, so that saving them keeps concurrent edits of the others. */
export function pickChangedFields<Values extends object>(
  initialValues: Partial<Record<keyof Values, unknown>>,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values) {
    const isChanged = JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]);
    if (isChanged) changes[name] = values[name];
  }
  return changes;
}
