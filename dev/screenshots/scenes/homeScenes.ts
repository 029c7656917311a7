import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'welcome', query: '' },
  { name: 'home-empty', query: '', prepare: (app) => app.pressControl('I understand') },
  { name: 'home-filled', query: 'sample=household&pro' },
  { name: 'home-free', query: 'sample=free' },
  { name: 'home-long-text', query: 'sample=longText&pro' },
  {
    name: 'petDetail-filled',
    query: 'sample=household&pro',
    prepare: (app) => app.openPet('Biscuit'),
  },
];
