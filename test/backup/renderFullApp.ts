import { Platform } from 'react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { renderApp } from '../renderApp';
import { FULL_RECORDS, writeAttachments } from './createFullContext';

/** Launches the app with `FULL_RECORDS` and their attachment files. */
export function renderFullApp(): ReturnType<typeof renderApp> {
  const services = createFakeServices(Platform.OS);
  writeAttachments(services);
  return renderApp({ services, isPro: true, records: FULL_RECORDS });
}
