/** Compares JSON data by value, and anything else, such as a function, by identity. */
export function areValuesEqual(first: unknown, second: unknown): boolean {
  return (
    first === second ||
    (typeof first === 'object' &&
      JSON.stringify(first) === JSON.stringify(second))
  );
}

/** The `memo` comparison of a list row, whose record gets a new identity from a refetch. */
export function arePropsEqual(previous: object, next: object): boolean {
  const nextValues = new Map(Object.entries(next));
  const previousEntries = Object.entries(previous);
  return (
    previousEntries.length === nextValues.size &&
    previousEntries.every(([name, value]) =>
      areValuesEqual(value, nextValues.get(name)),
    )
  );
}
