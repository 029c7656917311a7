// Prints real packets with Chromium into build/packets and checks them with pdftotext.
import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { PAGE_MARGINS } from '../src/packet/pageLayout';
import { UK_LOCALE, US_LOCALE } from '../test/fakes/locales';
import { launchChromium } from './chromium/launchChromium.mts';
import { createExhibitFiles, ROTATIONS } from './packet/exhibitFiles';
import {
  LONG_CLAIM_LINE_COUNT,
  LONG_CLAIM_RECORDS,
  MARKUP_RECORDS,
  MARKUP_TEXTS,
  NON_LATIN_WORDS,
  ONE_LINE_RECORDS,
} from './packet/packetRecords';
import { printPacket } from './packet/printPacket';
import type { PdfPage } from './packet/readPdfPages';

let oneLinePages: PdfPage[] = [];
let longPages: PdfPage[] = [];
let markupPages: PdfPage[] = [];

function joinText(pages: PdfPage[]): string {
  return pages.map(({ text }) => text).join(' ');
}

function findPageWithWord(pages: PdfPage[], word: string): PdfPage {
  const page = pages.find(({ words }) => words.some(({ text }) => text === word));
  assert(page !== undefined, `no page holds the word ${word}`);
  return page;
}

function assertIncludes(text: string, expectedTexts: string[]): void {
  assert.deepEqual(
    expectedTexts.filter((expectedText) => !text.includes(expectedText)),
    [],
  );
}

function getRoundedSize(page: PdfPage | undefined): number[] {
  return page ? [Math.round(page.width), Math.round(page.height)] : [];
}

before(async () => {
  const browser = await launchChromium();
  try {
    const attachmentContents = await createExhibitFiles(browser);
    oneLinePages = await printPacket(browser, {
      name: 'one-line',
      locale: US_LOCALE,
      records: ONE_LINE_RECORDS,
    });
    longPages = await printPacket(browser, {
      name: '120-lines',
      locale: UK_LOCALE,
      records: LONG_CLAIM_RECORDS,
      attachmentContents,
    });
    markupPages = await printPacket(browser, {
      name: 'markup',
      locale: US_LOCALE,
      records: MARKUP_RECORDS,
      attachmentContents,
    });
  } finally {
    await browser.close();
  }
});

test('the bottom margin of every page holds the footer and nothing else', () => {
  for (const pages of [oneLinePages, longPages, markupPages]) {
    pages.forEach(({ words, height }, pageIndex) => {
      const marginWords = words.filter(
        ({ top, bottom }) => (top + bottom) / 2 > height - PAGE_MARGINS.bottom,
      );
      assert.equal(
        marginWords.map(({ text }) => text).join(' '),
        `Organized by the owner; verify all figures. Page ${pageIndex + 1} of ${pages.length}`,
      );
    });
  }
});

test('no text runs into the right margin', () => {
  for (const { words, width } of [...oneLinePages, ...longPages, ...markupPages]) {
    assert.deepEqual(
      words.filter(({ right }) => right > width - PAGE_MARGINS.right + 2),
      [],
    );
  }
});

test('the paper is Letter in the United States', () => {
  assert.deepEqual(getRoundedSize(oneLinePages[0]), [612, 792]);
});

test('the paper is A4 in the United Kingdom', () => {
  assert.deepEqual(getRoundedSize(longPages[0]), [595, 842]);
});

test('the first page holds the identifiers and the amounts in question', () => {
  assertIncludes(joinText(oneLinePages.slice(0, 1)), [
    'HP-204-881',
    'C-88204',
    'Paid less than expected',
    '$50.00',
    '$1,000.00 $1,000.00 $600.00 $550.00',
  ]);
});

test('a packet holds the line table, the math and the timeline', () => {
  assertIncludes(joinText(oneLinePages), [
    'Emergency treatment Covered $1,000.00',
    '($1,000.00 − $250.00) × 80%',
    'Payment received $550.00',
  ]);
});

test('no row of 120 lines is cut by a page break', () => {
  for (let lineIndex = 0; lineIndex < LONG_CLAIM_LINE_COUNT; lineIndex += 1) {
    const isOnOnePage =
      findPageWithWord(longPages, `Start${lineIndex}`) ===
      findPageWithWord(longPages, `End${lineIndex}`);
    assert(isOnOnePage, `the row at lineIndex ${lineIndex} spans two pages`);
  }
});

test('non-Latin text is printed', () => {
  assertIncludes(joinText(longPages), NON_LATIN_WORDS);
});

test('markup in every field is printed as text', () => {
  assertIncludes(joinText(markupPages), MARKUP_TEXTS);
});

test('each readable attachment becomes a numbered exhibit', () => {
  const headings = longPages.flatMap(
    ({ text }) => /^ ?Exhibit \d+(, sheet \d of \d)?/.exec(text)?.[0].trim() ?? [],
  );
  const sheetHeadings = [1, 2, 3, 4, 5, 6].map(
    (sheetNumber) => `Exhibit 3, sheet ${sheetNumber} of 6`,
  );
  assert.deepEqual(headings.slice(-10), [
    'Exhibit 1',
    'Exhibit 2',
    ...sheetHeadings,
    'Exhibit 4',
    'Exhibit 5',
  ]);
});

test('a rotated and cropped page is upright', () => {
  for (const rotation of ROTATIONS) {
    const label = `Rotation${rotation}`;
    const { words, width, height } = findPageWithWord(longPages, label);
    const word = words.find(({ text }) => text === label);
    assert(
      word && word.left < width / 4 && word.top > height / 2,
      `${label} is not at the bottom left`,
    );
    assert(word.right - word.left > word.bottom - word.top, `${label} is not horizontal`);
  }
});

test('a filled form field keeps its value', () => {
  assertIncludes(joinText(longPages), ['Gastroenteritis']);
});

test('a PDF that is encrypted with an empty user password keeps its text', () => {
  assertIncludes(joinText(longPages.slice(-1)), ['Exhibit 5', 'Attached statement']);
});

test('missing, password-protected and damaged attachments are named', () => {
  assertIncludes(joinText(longPages), [
    'Itemized invoice Image The file is missing',
    'locked.pdf The file is password-protected',
    'damaged.pdf The file could not be read',
  ]);
});

test('a left-out event, a left-out exhibit and evidence notes leave no trace', () => {
  assert.doesNotMatch(joinText(longPages), /Private/);
});
