import { by, element, waitFor } from 'detox';

/** Long enough to print a packet, which Detox's synchronization does not wait for. */
const EXISTENCE_TIMEOUT_MS = 60_000;
const VISIBILITY_TIMEOUT_MS = 1_000;
const SCROLL_STEP_POINTS = 150;
/** The default start, at an edge of the scroll view, can be under the keyboard or the tab bar. */
const SCROLL_START_FRACTION = 0.5;

/** Excludes the screens that a modal or a sheet covers, which stay in the view hierarchy. */
export function limitToTopScreen(matcher: Detox.NativeMatcher): Detox.NativeMatcher {
  return matcher.withAncestor(by.id('stack.entry'));
}

export async function waitForElement(matcher: Detox.NativeMatcher): Promise<Detox.NativeElement> {
  await waitFor(element(matcher)).toExist().withTimeout(EXISTENCE_TIMEOUT_MS);
  return element(matcher);
}

// Detox has no visibility query that means the same on both platforms, only this assertion.
function isVisible(target: Detox.NativeElement): Promise<boolean> {
  return waitFor(target)
    .toBeVisible()
    .withTimeout(VISIBILITY_TIMEOUT_MS)
    .then(
      () => true,
      () => false,
    );
}

/** Waits for the top screen's element that `matcher` describes, and scrolls it into view. */
export async function findElement(matcher: Detox.NativeMatcher): Promise<Detox.NativeElement> {
  const target = await waitForElement(limitToTopScreen(matcher));
  if (await isVisible(target)) return target;

  const scrollView = limitToTopScreen(by.id('screen.scrollView'));
  await element(scrollView).scrollTo('top', NaN, SCROLL_START_FRACTION);
  await waitFor(target)
    .toBeVisible()
    .whileElement(scrollView)
    .scroll(SCROLL_STEP_POINTS, 'down', NaN, SCROLL_START_FRACTION);
  return target;
}
