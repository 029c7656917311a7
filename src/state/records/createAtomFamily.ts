import { type Atom, atom, type Getter } from 'jotai/vanilla';

/** Returns a function that gives the same derived atom for the same `id`. */
export function createAtomFamily<Value>(
  read: (get: Getter, id: string) => Value,
): (id: string) => Atom<Value> {
  const atomsById = new Map<string, Atom<Value>>();
  return (id) => {
    let idAtom = atomsById.get(id);
    if (idAtom === undefined) {
      idAtom = atom((get) => read(get, id));
      atomsById.set(id, idAtom);
    }
    return idAtom;
  };
}
