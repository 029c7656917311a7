import type { Scene } from '../scene';

const HOUSEHOLD = 'sample=household&pro';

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
  createScene('filled', HOUSEHOLD, 'Biscuit'),
  createScene('amounts', HOUSEHOLD, 'Biscuit', 'Show amounts'),
  createScene('conditions', HOUSEHOLD, 'Juniper'),
  createScene('previous', HOUSEHOLD, 'Juniper', 'Previous policy year'),
  createScene('long-text', 'sample=longText&pro', 'Sir Bartholomew'),
  createScene('locked', 'sample=free', 'Biscuit'),
];
