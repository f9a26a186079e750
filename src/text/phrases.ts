type Phrase = string | false | null | undefined;

/** `Bowl · 42 cm of seam`. Absent phrases are left out. */
export function joinDetails(...phrases: Phrase[]): string {
  return phrases.filter(Boolean).join(' · ');
}

/** The same as one plainly spaced sentence for a screen reader, which would pronounce the dots. */
export function joinSpoken(...phrases: Phrase[]): string {
  return phrases.filter(Boolean).join(', ').replaceAll(' · ', ', ').replaceAll('\u00a0', ' ');
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
