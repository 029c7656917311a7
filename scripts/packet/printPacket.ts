import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import type { DeviceLocale } from '../../src/domain/format/deviceLocale';
import { generatePacket } from '../../src/state/packet/generatePacket';
import { writeAttachment } from '../../test/attachmentFixtures';
import { createTestContext } from '../../test/createTestContext';
import type { SeedRecords } from '../../test/seedRecords';
import { printHtmlToPdf } from '../chromium/printHtmlToPdf.mts';
import { type PdfPage, readPdfPages } from './readPdfPages';

const OUTPUT_DIRECTORY = 'build/packets';

export type PacketCase = {
  name: string;
  locale: DeviceLocale;
  /** Holds the claim `claim-1`. */
  records: SeedRecords;
  attachmentContents?: Record<string, Uint8Array | string>;
};

/** Runs the app's own command with Chromium as the printer, saves the PDF and reads it back. */
export async function printPacket(browser: Browser, packetCase: PacketCase): Promise<PdfPage[]> {
  const context = createTestContext({ isPro: true, records: packetCase.records });
  const { fileStore, pdfPrinter } = context.services;
  context.services.locale = packetCase.locale;
  pdfPrinter.printHtml = async (html) => {
    const uri = fileStore.getFileUri('temporary', 'printed.pdf');
    fileStore.writeFile(uri, await printHtmlToPdf(browser, html));
    return uri;
  };
  for (const [uri, content] of Object.entries(packetCase.attachmentContents ?? {})) {
    writeAttachment(fileStore, uri, content);
  }

  const result = await generatePacket(context, 'claim-1');
  assert(result.ok, `generatePacket failed for ${packetCase.name}: ${JSON.stringify(result)}`);
  const pdfPath = path.join(OUTPUT_DIRECTORY, `${packetCase.name}.pdf`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(pdfPath, await fileStore.readBytes(result.value.document.uri));
  return readPdfPages(pdfPath);
}
