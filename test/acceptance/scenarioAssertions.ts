import { expect } from '@jest/globals';

import type { MathStep } from '../../src/domain/reconciliation/mathStep';
import type { AppDriver } from './appDriver';

export async function expectEmptyHome(app: AppDriver): Promise<void> {
  await app.expectText('Add your first pet');
  await app.expectNoText('Your pets');
}

/** Expects each of `texts` in one row of the Math tab. */
export async function expectMathStep(
  app: AppDriver,
  kind: MathStep['kind'],
  texts: string[],
): Promise<void> {
  for (const text of texts) await app.expectText(text, `math.${kind}`);
}

/** Expects each of `texts` between `heading` and the next heading of the packet's `html`. */
export function expectPacketSection(html: string, heading: string, texts: string[]): void {
  const section = html.split('<h2>').find((part) => part.startsWith(`${heading}</h2>`));
  for (const text of texts) expect(section ?? `no section "${heading}"`).toContain(text);
}
