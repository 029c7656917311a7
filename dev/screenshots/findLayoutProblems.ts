import type { Locator } from 'playwright-core';

/** Lists the controls without a name or a full-size target, and the text that is cut off. */
export function findLayoutProblems(screen: Locator): Promise<string[]> {
  return screen.evaluate((root) => {
    const MIN_TARGET_SIZE = 43.5;
    const problems: string[] = [];

    for (const control of root.querySelectorAll(
      '[role=button],[role=tab],[role=radio],[role=checkbox],[role=switch],[role=link]',
    )) {
      if (control.closest('[aria-hidden=true]')) continue;
      const name = (control.getAttribute('aria-label') ?? control.textContent).slice(0, 40);
      const { width, height } = control.getBoundingClientRect();
      if (name === '') problems.push('a control has no name');
      if (Math.min(width, height) < MIN_TARGET_SIZE)
        problems.push(`"${name}" is ${Math.round(width)}x${Math.round(height)}`);
    }

    for (const text of root.querySelectorAll('div[dir=auto]')) {
      let isInHorizontalScroller = false;
      for (let parent = text.parentElement; parent; parent = parent.parentElement) {
        if (getComputedStyle(parent).overflowX === 'auto') isInHorizontalScroller = true;
      }
      const { left, right } = text.getBoundingClientRect();
      const isEllipsized = getComputedStyle(text).textOverflow === 'ellipsis';
      const isOffScreen = !isInHorizontalScroller && (left < 0 || right > window.innerWidth);
      if (isOffScreen || (!isEllipsized && text.scrollWidth > text.clientWidth + 1)) {
        problems.push(`"${text.textContent.slice(0, 40)}" overflows`);
      }
    }
    return problems;
  });
}
