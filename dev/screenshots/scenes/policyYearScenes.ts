import { FREE_QUERY, HOUSEHOLD_QUERY, LONG_TEXT_QUERY } from '../sampleQueries';
import type { Scene } from '../scene';

function createScene(state: string, query: string, petName: string, controlName?: string): Scene {
  return {
    name: `policyYear-${state}`,
    query,
    prepare: async (app) => {
      await app.openPet(petName);
      await app.pressControl(/^Policy year/);
      if (controlName !== undefined) await app.pressControl(controlName);
    },
  };
}

export const scenes: Scene[] = [
  createScene('filled', HOUSEHOLD_QUERY, 'Biscuit'),
  createScene('amounts', HOUSEHOLD_QUERY, 'Biscuit', 'Show amounts'),
  createScene('conditions', HOUSEHOLD_QUERY, 'Juniper'),
  createScene('previous', HOUSEHOLD_QUERY, 'Juniper', 'Previous policy year'),
  createScene('long-text', LONG_TEXT_QUERY, 'Sir Bartholomew'),
  createScene('locked', FREE_QUERY, 'Biscuit'),
];
