import { createTelephoneUrl } from './createTelephoneUrl';

test.each([
  ['(800) 555-0100', 'tel:8005550100'],
  ['+1 800.555.0100', 'tel:+18005550100'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['020 7946 0958', 'tel:02079460958'],
  ['1-800-555-PETS', 'tel:18005557387'],
  ['Claims: 800 555 0100', 'tel:8005550100'],
  ['800-555-0100 ext. 12', 'tel:8005550100,12'],
  ['800-555-0100x12', 'tel:8005550100,12'],
  ['800-555-0100, option 2', 'tel:8005550100,2'],
  ['800-555-0100 or 800-555-0199', 'tel:8005550100'],
  ['800-555-0100 (Mon-Fri 9-5)', 'tel:8005550100'],
])('dials %s as %s', (phoneNumber, expectedUrl) => {
  expect(createTelephoneUrl(phoneNumber)).toBe(expectedUrl);
});

test('returns undefined for text without digits', () => {
  expect(createTelephoneUrl('see website')).toBeUndefined();
});
