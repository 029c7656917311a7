import { createPdfBytes } from '../../../test/attachmentFixtures';
import { attachSampleFiles } from '../attachmentSteps';
import type { PreviewPage } from '../PreviewPage';
import type { Scene } from '../scene';

const HOUSEHOLD = 'sample=household&pro';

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
    query: 'sample=free',
    prepare: (app) => app.openClaim({ tab: 'Packet' }),
  },
  {
    name: 'packetTab-filled',
    query: HOUSEHOLD,
    prepare: (app) => app.openClaim({ tab: 'Packet' }),
  },
  {
    name: 'packetTab-undisputed',
    query: HOUSEHOLD,
    prepare: (app) =>
      app.openClaim({ petName: 'Juniper', claimTitle: /^Kidney diet/, tab: 'Packet' }),
  },
  { name: 'packetTab-empty', query: 'sample=free&pro', prepare: openPacketTabWithoutLines },
  {
    name: 'packet-long-text',
    query: 'sample=longText&pro',
    prepare: async (app) => {
      await app.openClaim({ petName: 'Sir Bartholomew', claimTitle: /^Bilateral/, tab: 'Packet' });
      await app.pressControl('Prepare packet');
    },
  },
  { name: 'packet-filled', query: HOUSEHOLD, prepare: openPacket },
  {
    name: 'packet-loading',
    query: HOUSEHOLD,
    prepare: async (app) => {
      await app.page.evaluate(() => {
        window.preview.services.pdfPrinter.printHtml = () => new Promise(() => undefined);
      });
      await generatePacket(app, /^\d\d%$/);
    },
  },
  {
    name: 'packet-ready',
    query: HOUSEHOLD,
    prepare: (app) => generatePacket(app, 'Your packet is ready'),
  },
  {
    name: 'packet-attachment-failed',
    query: HOUSEHOLD,
    prepare: async (app) =>
      generatePacket(
        app,
        /could not be added/,
        await createPdfBytes((pdf) => pdf.encrypt({ userPassword: 'secret' })),
      ),
  },
  {
    name: 'packet-error',
    query: `${HOUSEHOLD}&fail=pdf`,
    prepare: (app) => generatePacket(app, /wasn’t made/),
  },
];
