import { Linking, Platform } from 'react-native';

import type { LinkOpener } from '../../services/linkOpener';
import { createTelephoneUrl } from './createTelephoneUrl';

async function dialPhoneNumber(phoneNumber: string): Promise<boolean> {
  const url = createTelephoneUrl(phoneNumber);
  if (url === undefined || !(await Linking.canOpenURL(url))) return false;
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS rejects when the user cancels its call confirmation, which is not a failure.
    if (Platform.OS !== 'ios') throw error;
  }
  return true;
}

export function createNativeLinkOpener(): LinkOpener {
  return { dialPhoneNumber, openAppSettings: () => Linking.openSettings() };
}
