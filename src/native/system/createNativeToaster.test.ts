import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import { createNativeToaster } from './createNativeToaster';

jest.mock('burnt', () => ({ toast: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['showSuccess', 'done'],
  ['showError', 'error'],
])('%s shows the title with the %s preset', (methodName, preset) => {
  createNativeToaster()[methodName]('Title');

  expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: 'Title', preset }));
});

test('announces the title on iOS only', () => {
  createNativeToaster().showError('Could not save');

  const expectedCalls = Platform.OS === 'ios' ? [['Could not save', { queue: true }]] : [];
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(expectedCalls);
});
