import { createContext, useContext } from 'react';

import type { Person } from '../../api/types';

export const PersonMenuContext = createContext<((person: Person) => void) | null>(null);

export function useOpenPersonMenu(): (person: Person) => void {
  const openPersonMenu = useContext(PersonMenuContext);
  if (!openPersonMenu) throw new Error('useOpenPersonMenu must be called inside PersonMenuProvider');
  return openPersonMenu;
}
