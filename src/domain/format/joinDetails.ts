/** Joins the non-empty `details` with a middle dot: `Beagle · 6 years`. */
export function joinDetails(...details: (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
