import { html, type Html } from './html';

export type Fact = [label: string, value: string | undefined];

/** Renders the facts that have a value, three to a row. */
export function renderFacts(facts: readonly Fact[]): Html {
  const items = facts
    .filter(([, value]) => Boolean(value))
    .map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    );
  return html`<dl class="facts">${items}</dl>`;
}
