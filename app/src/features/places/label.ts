export const MAX_LABEL_LENGTH = 60;

/** One line that is short enough to store. Empty if there was nothing to read. */
export function fitLabel(text: string): string {
  const characters = Array.from(text.replace(/[\s\p{Cc}]+/gu, ' ').trim());
  if (characters.length <= MAX_LABEL_LENGTH) return characters.join('');
  const start = characters.slice(0, MAX_LABEL_LENGTH - 1).join('');
  return `${start.replace(/[\s,]+$/, '')}…`;
}
