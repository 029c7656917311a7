export function sumBilledCents(lines: readonly { billedCents: number }[]): number {
  return lines.reduce((sumCents, line) => sumCents + line.billedCents, 0);
}
