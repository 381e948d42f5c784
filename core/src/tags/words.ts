/** The items of a list, as typed. The wiki asks for semicolons; people use commas too. */
export function listOf(value = ''): string[] {
  return value
    .split(/[;,]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** A value in the wiki's spelling: `Male Toilet ` gives `male_toilet`. */
export function wordOf(value = ''): string {
  return value
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** The first value that holds any text. */
export function firstText(...values: (string | undefined)[]): string | null {
  return values.find((value) => value?.trim())?.trim() ?? null;
}
