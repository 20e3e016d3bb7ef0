/** Returns the entries of the flat object `values` that differ from `original`, for a PATCH. */
export function getChangedValues<Values extends object>(
  values: Values,
  original: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => value !== original[name as keyof Values],
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
