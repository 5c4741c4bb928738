import { fold } from './text';

interface Named {
  id: string;
  name: string;
}

/** Whether another record in the list goes by this one's name, whatever its case or spacing. */
export function hasNamesake(list: readonly Named[], { id, name }: Named): boolean {
  const folded = fold(name);
  return list.some((other) => other.id !== id && fold(other.name) === folded);
}
