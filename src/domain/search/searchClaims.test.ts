import { createClaim, createLine } from '../../../test/builders';
import { createSearchEntry, findBestMatch, getSearchTerms, searchClaims } from './searchClaims';

const ENTRIES = [
  createSearchEntry(
    createClaim({ id: 'stomach', insurerClaimNo: 'HP-2041', clinic: 'Clinique Vétérinaire' }),
    'Biscuit',
    [createLine({ description: 'Röntgen (2 views)' })],
  ),
  createSearchEntry(
    createClaim({ id: 'ear', condition: 'Ear infection', clinic: 'O’Neil Vet' }),
    'Juniper',
    [createLine({ description: 'Blodprøve' })],
  ),
];

describe('searchClaims', () => {
  it.each([
    ['a claim number', '#hp-2041', ['stomach']],
    ['a claim number without its punctuation', 'HP2041', ['stomach']],
    ['a condition in other letter case', 'EAR INF', ['ear']],
    ['a clinic without its accents', 'veterinaire', ['stomach']],
    ['a clinic with a straight apostrophe', "o'neil", ['ear']],
    ['a line without its accents', 'rontgen', ['stomach']],
    ['a letter that has no decomposition', 'blodprove', ['ear']],
    ['a query with accents that the record lacks', 'stómach', ['stomach']],
    ['words from different fields', 'vet juniper', ['ear']],
    ['regular expression characters as text', '(2', ['stomach']],
    ['nothing when one word is missing', 'ear rontgen', []],
    ['every claim for a blank query', '  ', ['stomach', 'ear']],
  ])('finds %s', (_description, query, claimIds) => {
    const claims = searchClaims(ENTRIES, getSearchTerms(query));

    expect(claims.map((claim) => claim.id)).toEqual(claimIds);
  });
});

describe('findBestMatch', () => {
  it('returns the text that contains the most terms', () => {
    expect(findBestMatch(['Blood pressure', 'Blood panel'], ['blood', 'panel'])).toBe(
      'Blood panel',
    );
  });

  it('returns undefined when no text contains a term', () => {
    expect(findBestMatch(['Exam'], ['blood'])).toBeUndefined();
  });
});
