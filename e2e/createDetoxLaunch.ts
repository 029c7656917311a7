import type { Services } from '../src/services/services';
import type { DeviceSetup } from '../test/acceptance/appDriver';
import { applyDeviceSetup } from '../test/acceptance/applyDeviceSetup';
import { type DeviceState, observeDevice } from '../test/acceptance/observeDevice';
import { createFakePurchaseService } from '../test/fakes/createFakePurchaseService';
import { createFakeCamera } from '../test/fakes/photoFakes';
import { createFakeClock } from '../test/fakes/systemFakes';

export type DetoxLaunch = { services: Services; readDeviceState: () => Promise<DeviceState> };

/** A grey PNG of 8 by 8 pixels, which the real image processor converts and stores. */
const CAMERA_PHOTO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAIAAABLbSncAAAAD0lEQVR42mNowAEYhpYEAILzYAEllbNjAAAAAElFTkSuQmCC';

/**
 * Replaces the store and the clock, and the three services whose screens belong to another process,
 * which Detox cannot operate: the camera, the document viewer and the share sheet.
 */
export function createDetoxLaunch(nativeServices: Services, setup: DeviceSetup): DetoxLaunch {
  const fakes = {
    purchaseService: createFakePurchaseService(),
    clock: createFakeClock(),
    camera: createFakeCamera(),
  };
  fakes.camera.nextResult = { status: 'picked', uris: [CAMERA_PHOTO_URI] };
  applyDeviceSetup(fakes, setup);

  const { services: observedServices, readDeviceState } = observeDevice(nativeServices);
  return { services: { ...nativeServices, ...fakes, ...observedServices }, readDeviceState };
}
