/** Rounds down, so that 100% means every table. Null where there are no tables. */
export function percentAnswered({ known, total }: { known: number; total: number }): number | null {
  return total === 0 ? null : Math.floor((known * 100) / total);
}
