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
  createSearchScene('search-all', 'sample=household&pro', ''),
  createSearchScene('search-results', 'sample=household&pro', 'exam'),
  createSearchScene('search-no-match', 'sample=household&pro', 'acupuncture'),
  createSearchScene('search-long-text', 'sample=longText&pro', 'e'),
];
