import { HOUSEHOLD_QUERY, LONG_TEXT_QUERY } from '../sampleQueries';
import type { Scene } from '../scene';

function createSearchScene(name: string, query: string, searchText: string): Scene {
  return {
    name,
    query,
    prepare: async (app) => {
      await app.pressControl('Find a claim');
      await app.typeText('Search', searchText);
      await app.waitForText(searchText === '' ? /^All claims/ : /found$|^No claim matches/);
    },
  };
}

export const scenes: Scene[] = [
  createSearchScene('search-all', HOUSEHOLD_QUERY, ''),
  createSearchScene('search-results', HOUSEHOLD_QUERY, 'exam'),
  createSearchScene('search-no-match', HOUSEHOLD_QUERY, 'acupuncture'),
  createSearchScene('search-long-text', LONG_TEXT_QUERY, 'e'),
];
