import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { flushUpdates } from './userActions';

/** Call before rendering. Returns the function that presses Android's back button. */
export function interceptBackButton() {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  return async () => {
    act(() => addEventListener.mock.lastCall[1]());
    await flushUpdates();
  };
}
