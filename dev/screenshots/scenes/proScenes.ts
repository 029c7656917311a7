import type { PreviewPage } from '../PreviewPage';
import type { Scene } from '../scene';

const FREE = 'sample=free';
const PRO = 'sample=household&pro';

function createUpgradeScene(
  state: string,
  query: string,
  ...controlNames: (string | RegExp)[]
): Scene {
  return {
    name: `upgrade-${state}`,
    query,
    prepare: (app) => app.pressControls('Add pet', ...controlNames),
  };
}

function createSettingsScene(name: string, query: string, ...controlNames: string[]): Scene {
  return { name, query, prepare: (app) => app.pressControls('Settings', ...controlNames) };
}

async function submitContactForm(app: PreviewPage): Promise<void> {
  await app.pressControls('Settings', 'Contact us');
  await app.typeText('Your email', 'owner@example.com');
  await app.typeText('Subject', 'Two conditions on one invoice');
  await app.typeText(
    'Message',
    'One visit covered an ear infection and a limp. How do I split it?',
  );
  await app.pressControl('Send message');
}

export const scenes: Scene[] = [
  createUpgradeScene('ready', FREE),
  createUpgradeScene('loading', `${FREE}&fail=storeTimeout`),
  createUpgradeScene('unavailable', `${FREE}&fail=store`),
  createUpgradeScene('pending', `${FREE}&fail=purchasePending`, /^Buy Pro/),
  createUpgradeScene('cancelled', `${FREE}&fail=purchaseCancelled`, /^Buy Pro/),
  createUpgradeScene('error', `${FREE}&fail=purchase`, /^Buy Pro/),
  createUpgradeScene('success', FREE, /^Buy Pro/),

  createSettingsScene('settings-free', FREE),
  createSettingsScene('settings-pro', PRO),
  createSettingsScene('settings-restoring', `${FREE}&fail=storeTimeout`, 'Restore purchase'),
  createSettingsScene('settings-notOwned', FREE, 'Restore purchase'),
  createSettingsScene('legalDocument-privacy', FREE, 'Privacy policy'),
  createSettingsScene('legalDocument-terms', FREE, 'Terms of use'),
  createSettingsScene('contact-empty', FREE, 'Contact us'),
  createSettingsScene('contact-invalid', FREE, 'Contact us', 'Send message'),
  { name: 'contact-error', query: `${FREE}&fail=mail`, prepare: submitContactForm },
  {
    name: 'contact-sending',
    query: FREE,
    prepare: async (app) => {
      await app.page.evaluate(() => {
        window.preview.services.mailer.sendSupportMessage = () => new Promise(() => undefined);
      });
      await submitContactForm(app);
    },
  },
];
