/** Returns the `values` that differ from `original`, so that a PATCH keeps another user's edits to the rest. */
export function getChangedFields<Values extends object>(
  original: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const name in values) {
    if (values[name] !== original[name]) {
      changedFields[name] = values[name];
    }
  }
  return changedFields;
}
