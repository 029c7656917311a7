import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import invoiceCases from '../../../test/fixtures/invoices/expected.json';
import {
  MAX_AMOUNT_CENTS,
  MAX_LABEL_LENGTH,
  MAX_LINES_PER_CLAIM,
  MAX_PASTED_TEXT_LENGTH,
} from '../inputLimits';
import { MAX_NUMBER_COUNT, MAX_ROW_COUNT } from './exceedsRowLimits';
import type { ParsedInvoice } from './parsedInvoice';
import { parseInvoiceText } from './parseInvoiceText';

function readFixture(fileName: string) {
  return readFileSync(join(__dirname, '../../../test/fixtures/invoices', fileName), 'utf8');
}

function parseRows(...rows: string[]) {
  return parseInvoiceText(rows.join('\n'), '.');
}

function getAmounts(invoice: ParsedInvoice) {
  return invoice.lines.map((line) => line.billedCents);
}

const TEXT_VARIANTS: Record<string, (text: string) => string> = {
  'CRLF line ends': (text) => text.replace(/\n/g, '\r\n'),
  'CR line ends': (text) => text.replace(/\n/g, '\r'),
  'upper case': (text) => text.toUpperCase(),
  'lower case': (text) => text.toLowerCase(),
  'single spaces': (text) => text.replace(/[ \t]+/g, ' '),
  'double spaces': (text) => text.replace(/[ \t]+/g, '  '),
  'tabs between columns': (text) => text.replace(/ {2,}/g, '\t'),
  'non-breaking spaces': (text) => text.replace(/ /g, '\u00a0'),
  'blank rows and indentation': (text) => `\ufeff\n${text.replace(/\n/g, ' \n\n  ')}`,
};

describe.each(invoiceCases)('$file', ({ file, decimalSeparator, lines, printedTotalCents }) => {
  const text = readFixture(file);
  const separator = decimalSeparator === ',' ? ',' : '.';

  it('gives its lines and printed total', () => {
    const invoice = parseInvoiceText(text, separator);

    expect(invoice.lines).toMatchObject(
      lines.map(({ descriptionContains, billedCents }) => ({
        description: expect.stringContaining(descriptionContains),
        billedCents,
      })),
    );
    expect(invoice.printedTotalCents).toBe(printedTotalCents ?? undefined);
  });

  it.each(Object.entries(TEXT_VARIANTS))('gives the same amounts with %s', (_name, transform) => {
    const invoice = parseInvoiceText(transform(text), separator);

    expect(getAmounts(invoice)).toEqual(lines.map((line) => line.billedCents));
    expect(invoice.printedTotalCents).toBe(printedTotalCents ?? undefined);
  });

  it('gives the same amounts on a device with the other decimal separator', () => {
    const invoice = parseInvoiceText(text, separator === '.' ? ',' : '.');

    expect(getAmounts(invoice)).toEqual(lines.map((line) => line.billedCents));
  });
});

describe('descriptions', () => {
  it.each([
    ['quantity-first-with-discount.txt', 'Recheck exam'],
    ['repeated-page-header.txt', 'Emergency consultation'],
    ['unit-price-and-codes.txt', 'Office visit'],
    ['email-price-in-parentheses.txt', 'Wellness exam'],
  ])('leaves the date, name, code and quantity columns out in %s', (file, description) => {
    expect(parseInvoiceText(readFixture(file), '.').lines[0]?.description).toBe(description);
  });

  it.each(['Doctor exam', 'Dr. consultation'])(
    'does not take %s for the name of a vet',
    (label) => {
      expect(getAmounts(parseRows('Fluids', '40.00', label, '65.00'))).toEqual([4000, 6500]);
    },
  );

  it('cuts a description at the label limit', () => {
    const { lines } = parseRows(`${'Long '.repeat(100)} 12.00`, 'Exam 5.00');

    expect(lines[0]?.description).toHaveLength(MAX_LABEL_LENGTH - 1);
  });
});

describe('spreadsheets', () => {
  it('finds the amount column by its heading', () => {
    const invoice = parseRows(
      'Vet bills 2026',
      'Paid\tCost\tItem',
      '0\t72\tExam',
      '70.56\t88.2\tTablets',
    );

    expect(getAmounts(invoice)).toEqual([7200, 8820]);
  });

  it('does not take the next column in place of a blank amount', () => {
    const invoice = parseRows('Item\tCost\tPaid', 'Exam\t\t40', 'Tablets\t88.2\t70.56');

    expect(getAmounts(invoice)).toEqual([8820]);
  });
});

describe('skipped rows', () => {
  it('returns totals, payments and balances with their reasons', () => {
    expect(parseInvoiceText(readFixture('columns.txt'), '.').skippedRows).toMatchObject([
      { description: 'Patient Subtotal', billedCents: 70666, reason: 'total' },
      { description: 'Invoice Total', billedCents: 70666, reason: 'total' },
      { description: 'Visa payment', billedCents: -70666, reason: 'payment' },
      { description: 'Balance Due', billedCents: 0, reason: 'balance' },
    ]);
  });

  it('skips tax that the lines already include', () => {
    const { skippedRows } = parseRows('Exam 60.00', 'VAT 10.00', 'Total 60.00');

    expect(skippedRows[0]).toMatchObject({ billedCents: 1000, reason: 'alreadyIncluded' });
  });

  it('returns a declined item as outside the total', () => {
    const { skippedRows } = parseRows('Exam 60.00', 'Declined', 'X-rays 200.00', 'Total 60.00');

    expect(skippedRows[0]).toMatchObject({ description: 'X-rays', reason: 'outsideTotal' });
  });

  it('returns a typed row whose number stands inside its text', () => {
    const { skippedRows } = parseRows('Exam 65', 'meds 85 for two weeks');

    expect(skippedRows).toMatchObject([
      { description: 'meds 85 for two weeks', reason: 'unreadableAmount' },
    ]);
  });

  it.each(['$5B.00', '10,000,000.00', '#REF!'])(
    'does not take the quantity in place of %s',
    (amount) => {
      const { skippedRows } = parseRows('Exam 1.00 64.00', `Methimazole 60.00 ${amount}`);

      expect(skippedRows).toMatchObject([
        { description: 'Methimazole', billedCents: undefined, reason: 'unreadableAmount' },
      ]);
    },
  );

  it('returns the amounts of a column that does not line up with the descriptions', () => {
    const { skippedRows } = parseInvoiceText(readFixture('ocr-uneven-columns.txt'), '.');

    expect(skippedRows).toMatchObject([
      { billedCents: 18500, reason: 'missingDescription' },
      { billedCents: 64000, reason: 'missingDescription' },
      { billedCents: 31000, reason: 'missingDescription' },
    ]);
  });
});

describe('ambiguous amounts', () => {
  it('flags a digit group that may be a quantity when no total confirms it', () => {
    const { lines } = parseRows('Konsultation 1 895,00', 'Dropp 300,00');

    expect(lines.map((line) => line.isUncertain)).toEqual([true, false]);
  });

  it('reads that digit group as a quantity when the total says so', () => {
    const invoice = parseRows('Konsultation 1 895,00', 'Dropp 300,00', 'Totalt 1 195,00');

    expect(getAmounts(invoice)).toEqual([89500, 30000]);
  });

  it('multiplies a quantity by a unit price that has no line total', () => {
    expect(getAmounts(parseRows('Exam $60.00', 'Fluids 2 x $21.50'))).toEqual([6000, 4300]);
  });

  it('flags a round amount that equals the sum of the lines above it', () => {
    const { lines } = parseRows('Exam 50', 'Vaccine 50', 'Bloodwork 100');

    expect(lines.map((line) => line.isUncertain)).toEqual([false, false, true]);
  });

  it('flags a plain number among formatted amounts', () => {
    const { lines } = parseRows('Heart rate 180', 'Exam $42.00', 'Urinalysis $35.80');

    expect(lines.map((line) => line.isUncertain)).toEqual([true, false, false]);
  });

  it('keeps the second visit when its total equals that of the first', () => {
    const invoice = parseRows('Exam 65.00', 'Total 65.00', 'Recheck 65.00', 'Total 65.00');

    expect(getAmounts(invoice)).toEqual([6500, 6500]);
  });

  it('joins thousands that text recognition split after the comma', () => {
    expect(getAmounts(parseRows('Exam $65.00', 'Surgery $1, 150.00'))).toEqual([6500, 115_000]);
  });

  it('does not take a postal code as an amount', () => {
    const invoice = parseRows('Maple Vet', '12 Main St, Springfield 62704', 'Exam 58.00');

    expect(getAmounts(invoice)).toEqual([5800]);
  });

  it('reports the printed total when only the subtotal equals the lines', () => {
    const invoice = parseRows('Exam 100.00', 'Subtotal 100.00', 'Total 108.00');

    expect(invoice.printedTotalCents).toBe(10800);
  });
});

describe('other text', () => {
  it('finds no lines in a message without amounts', () => {
    expect(parseRows('Hello,', 'Your invoice is attached.').lines).toEqual([]);
  });

  it('refuses text over the limit', () => {
    expect(parseInvoiceText('a'.repeat(MAX_PASTED_TEXT_LENGTH + 1), '.').errorCode).toBe('tooLong');
  });

  it.each([
    ['rows', 'Exam\n'.repeat(MAX_ROW_COUNT + 1)],
    ['numbers', '12 '.repeat(MAX_NUMBER_COUNT + 1)],
  ])('refuses text with too many %s', (_name, text) => {
    expect(parseInvoiceText(text, '.').errorCode).toBe('tooManyRows');
  });

  it('reads as many lines as a claim holds from a table copied cell by cell', () => {
    const text = '3/14/2026\nMaropitant 10 mg\n2\n$25.00\n$50.00\n'.repeat(MAX_LINES_PER_CLAIM);

    expect(parseInvoiceText(text, '.').lines).toHaveLength(MAX_LINES_PER_CLAIM);
  });

  it('reads the lines that follow pages of terms', () => {
    const terms = 'Please keep this invoice for your records, and call us with any question.\n';

    expect(getAmounts(parseRows(terms.repeat(2000), 'Exam 60.00'))).toEqual([6000]);
  });

  it('returns only storable lines for random text and damaged invoices', () => {
    const fragments = invoiceCases.flatMap(({ file }) => readFixture(file).split(/( +|\n)/));
    const fragmentArbitrary = fc.oneof(
      { weight: 8, arbitrary: fc.constantFrom(...new Set(fragments)) },
      { weight: 8, arbitrary: fc.constantFrom(' ', '  ', '\t', '\n') },
      { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
    );

    const property = fc.property(fc.array(fragmentArbitrary, { size: 'large' }), (parts) => {
      const invalidLines = parseInvoiceText(parts.join(''), '.').lines.filter(
        ({ description, billedCents }) =>
          description.trim() === '' ||
          description.length > MAX_LABEL_LENGTH ||
          !Number.isInteger(billedCents) ||
          Math.abs(billedCents) > MAX_AMOUNT_CENTS,
      );
      expect(invalidLines).toEqual([]);
    });

    fc.assert(property, { seed: 1, numRuns: 400 });
  });
});
