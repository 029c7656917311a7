import type { PreviewPage } from '../PreviewPage';
import { FREE_QUERY, HOUSEHOLD_QUERY } from '../sampleQueries';
import type { Scene } from '../scene';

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
  createUpgradeScene('ready', FREE_QUERY),
  createUpgradeScene('loading', `${FREE_QUERY}&fail=storeTimeout`),
  createUpgradeScene('unavailable', `${FREE_QUERY}&fail=store`),
  createUpgradeScene('pending', `${FREE_QUERY}&fail=purchasePending`, /^Buy Pro/),
  createUpgradeScene('cancelled', `${FREE_QUERY}&fail=purchaseCancelled`, /^Buy Pro/),
  createUpgradeScene('error', `${FREE_QUERY}&fail=purchase`, /^Buy Pro/),
  createUpgradeScene('success', FREE_QUERY, /^Buy Pro/),

  createSettingsScene('settings-free', FREE_QUERY),
  createSettingsScene('settings-pro', HOUSEHOLD_QUERY),
  createSettingsScene('settings-restoring', `${FREE_QUERY}&fail=storeTimeout`, 'Restore purchase'),
  createSettingsScene('settings-notOwned', FREE_QUERY, 'Restore purchase'),
  createSettingsScene('legalDocument-privacy', FREE_QUERY, 'Privacy policy'),
  createSettingsScene('legalDocument-terms', FREE_QUERY, 'Terms of use'),
  createSettingsScene('contact-empty', FREE_QUERY, 'Contact us'),
  createSettingsScene('contact-invalid', FREE_QUERY, 'Contact us', 'Send message'),
  { name: 'contact-error', query: `${FREE_QUERY}&fail=mail`, prepare: submitContactForm },
  {
    name: 'contact-sending',
    query: FREE_QUERY,
    prepare: async (app) => {
      await app.page.evaluate(() => {
        window.preview.services.mailer.sendSupportMessage = () => new Promise(() => undefined);
      });
      await submitContactForm(app);
    },
  },
];
