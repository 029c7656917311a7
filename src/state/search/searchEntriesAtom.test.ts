import { createLine } from '../../../test/builders';
import { createLineContext } from '../../../test/lineBuilders';
import { searchClaims } from '../../domain/search/searchClaims';
import { saveLine } from '../lines/saveLine';
import { savePet } from '../pets/savePet';
import { searchEntriesAtom } from './searchEntriesAtom';

function createIndexedContext() {
  const context = createLineContext([{}]);
  context.store.get(searchEntriesAtom);
  return context;
}

describe('searchEntriesAtom', () => {
  it('follows an edited line', () => {
    const context = createIndexedContext();

    saveLine(context, createLine({ description: 'Ultrasound' }));

    expect(searchClaims(context.store.get(searchEntriesAtom), ['ultrasound'])).toHaveLength(1);
  });

  it('follows a renamed pet', () => {
    const context = createIndexedContext();

    savePet(context, { id: 'pet-1', name: 'Waffles' });

    expect(searchClaims(context.store.get(searchEntriesAtom), ['waffles'])).toHaveLength(1);
  });
});
