import type { FakeServices } from '../fakes/createFakeServices';
import type { DeviceSetup } from './appDriver';

/** Configures the two fakes that both drivers use. Each driver denies the photo library itself. */
export function applyDeviceSetup(
  { purchaseService, camera }: Pick<FakeServices, 'purchaseService' | 'camera'>,
  setup: DeviceSetup,
): void {
  if (setup === 'earlierPurchase') {
    purchaseService.ownership = 'owned';
    // Otherwise the query at launch would unlock Pro before the user restores it.
    purchaseService.isSignInRequired = true;
  }
  if (setup === 'imageAccessDenied') camera.nextResult = { status: 'denied' };
}
