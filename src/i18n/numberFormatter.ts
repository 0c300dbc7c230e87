/** Returns a function that formats numbers with Latin digits and the separators of `language`. */
export function createNumberFormatter(language: string | undefined) {
  // en-IN has the digit grouping of bn, whose default digits are Bengali.
  const numberFormat = new Intl.NumberFormat(
    language === 'bn' ? 'en-IN' : language,
  );
  return (value: number) => numberFormat.format(value);
}
