import { createRateSchema, optionalDayCountSchema } from './numberSchemas';

test.each([
  ['80', 80],
  [' 90 % ', 90],
  ['87,5', 87.5],
  ['66.67', 66.67],
  ['0', 0],
  ['100', 100],
])('reads the rate "%s" as %d', (text, expectedRatePct) => {
  expect(createRateSchema('.').parse(text)).toBe(expectedRatePct);
});

test.each([
  ['', 'Enter a rate from 0 to 100'],
  ['100.01', 'Enter a rate from 0 to 100'],
  ['-5', 'Enter a rate from 0 to 100'],
  ['66.6667', 'Use two decimals at most'],
])('refuses the rate "%s"', (text, expectedMessage) => {
  expect(createRateSchema('.').safeParse(text).error.issues).toMatchObject([
    { message: expectedMessage },
  ]);
});

test.each([
  ['90', 90],
  ['90 days', 90],
  [' ', undefined],
])('reads the day count "%s" as %s', (text, expectedDayCount) => {
  expect(optionalDayCountSchema.parse(text)).toBe(expectedDayCount);
});

test.each(['0', '1.5', '3651', '3 months'])('refuses the day count "%s"', (text) => {
  expect(optionalDayCountSchema.safeParse(text).success).toBe(false);
});
