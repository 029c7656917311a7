import { createPdfBytes } from '../../../test/attachmentFixtures';
import { attachSampleFiles } from '../attachmentSteps';
import type { PreviewPage } from '../PreviewPage';
import { FREE_QUERY, HOUSEHOLD_QUERY, LONG_TEXT_QUERY } from '../sampleQueries';
import type { Scene } from '../scene';

async function openPacket(app: PreviewPage, pdfBytes?: Uint8Array): Promise<void> {
  await attachSampleFiles(app, pdfBytes);
  await app.pressControl('Save item');
  await app.pressControl('Packet');
  await app.pressControl('Prepare packet');
}

async function generatePacket(
  app: PreviewPage,
  expectedText: string | RegExp,
  pdfBytes?: Uint8Array,
): Promise<void> {
  // The preview would open in a new tab.
  await app.page.evaluate(() => {
    window.preview.services.documentViewer.viewDocument = () => Promise.resolve('opened');
  });
  await openPacket(app, pdfBytes);
  await app.pressControl('Generate PDF');
  await app.waitForText(expectedText);
}

async function openPacketTabWithoutLines(app: PreviewPage): Promise<void> {
  await app.pressControl('New claim');
  await app.pressControl('Save claim');
  await app.pressControl('Packet');
}

export const scenes: Scene[] = [
  {
    name: 'packetTab-locked',
    query: FREE_QUERY,
    prepare: (app) => app.openClaim({ tab: 'Packet' }),
  },
  {
    name: 'packetTab-filled',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => app.openClaim({ tab: 'Packet' }),
  },
  {
    name: 'packetTab-undisputed',
    query: HOUSEHOLD_QUERY,
    prepare: (app) =>
      app.openClaim({ petName: 'Juniper', claimTitle: /^Kidney diet/, tab: 'Packet' }),
  },
  { name: 'packetTab-empty', query: 'sample=free&pro', prepare: openPacketTabWithoutLines },
  {
    name: 'packet-long-text',
    query: LONG_TEXT_QUERY,
    prepare: async (app) => {
      await app.openClaim({ petName: 'Sir Bartholomew', claimTitle: /^Bilateral/, tab: 'Packet' });
      await app.pressControl('Prepare packet');
    },
  },
  { name: 'packet-filled', query: HOUSEHOLD_QUERY, prepare: openPacket },
  {
    name: 'packet-loading',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await app.page.evaluate(() => {
        window.preview.services.pdfPrinter.printHtml = () => new Promise(() => undefined);
      });
      await generatePacket(app, /^\d\d%$/);
    },
  },
  {
    name: 'packet-ready',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => generatePacket(app, 'Your packet is ready'),
  },
  {
    name: 'packet-attachment-failed',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) =>
      generatePacket(
        app,
        /could not be added/,
        await createPdfBytes((pdf) => pdf.encrypt({ userPassword: 'secret' })),
      ),
  },
  {
    name: 'packet-error',
    query: `${HOUSEHOLD_QUERY}&fail=pdf`,
    prepare: (app) => generatePacket(app, /wasn’t made/),
  },
];
