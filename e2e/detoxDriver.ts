import { by, device, element, expect } from 'detox';

import type { AppDriver, DeviceSetup } from '../test/acceptance/appDriver';
import type { DeviceState } from '../test/acceptance/observeDevice';
import { findElement, limitToTopScreen, waitForElement } from './findElement';

// Nothing is matched by label. On Android a view without a label takes those of its descendants,
// and on both platforms a field's caption has the same label as its input.

const DATE_FORMAT = 'yyyy-MM-dd';

async function pressTestId(testId: string): Promise<void> {
  const button = await waitForElement(by.id(testId));
  await button.tap();
}

async function pressText(text: string): Promise<void> {
  const target = await findElement(by.text(text));
  await target.tap();
}

async function launchApp(setup: DeviceSetup = 'default'): Promise<void> {
  await device.launchApp({
    delete: true,
    // Both options apply to iOS only.
    languageAndLocale: { language: 'en', locale: 'en_US' },
    permissions: { photos: setup === 'imageAccessDenied' ? 'NO' : 'YES' },
  });
  await pressTestId(`detox.setup.${setup}`);
}

async function navigateBack(): Promise<void> {
  if (device.getPlatform() === 'android') return device.pressBack();
  // A swipe from the left edge, because the back button's class and id vary with the iOS version.
  await element(by.id('stack.entry')).swipe('right', 'fast', 0.9, 0.01, 0.3);
}

async function typeText(label: string, text: string): Promise<void> {
  const input = await findElement(by.id(`input.${label}`));
  // Unlike key presses, this does not depend on autocorrection or on the keyboard's layout.
  await input.replaceText(text);
}

async function pickDate(label: string, date: string): Promise<void> {
  await pressText(label);
  if (device.getPlatform() === 'android') {
    const dialogPicker = await waitForElement(by.type('android.widget.DatePicker'));
    await dialogPicker.setDatePickerDate(date, DATE_FORMAT);
    await element(by.text('OK')).tap();
    return;
  }
  const inlinePicker = await findElement(by.type('UIDatePicker'));
  await inlinePicker.setDatePickerDate(date, DATE_FORMAT);
  // The inline calendar stays open until its field is pressed again.
  await pressText(label);
}

async function expectText(text: string, containerTestId?: string): Promise<void> {
  const matcher = by.text(text);
  await findElement(containerTestId ? matcher.withAncestor(by.id(containerTestId)) : matcher);
}

async function readDeviceState(): Promise<DeviceState> {
  await pressTestId('detox.readState');
  const stateButton = await waitForElement(by.id('detox.state'));
  const attributes = await stateButton.getAttributes();
  await stateButton.tap();
  if ('elements' in attributes || attributes.label === undefined) {
    throw new Error(`expected one element with a label, got ${JSON.stringify(attributes)}`);
  }
  return JSON.parse(attributes.label);
}

export const detoxDriver: AppDriver = {
  getPlatform: () => device.getPlatform(),
  launchApp,
  pressText,
  pressHeaderButton: (label) => pressTestId(`iconButton.${label}`),
  navigateBack,
  typeText,
  pickDate,
  expectText,
  expectNoText: (text) => expect(element(limitToTopScreen(by.text(text)))).not.toExist(),
  readDeviceState,
};
