import { useState, type ReactElement, type ReactNode } from 'react';

import type { Person } from '../../api/types';
import { PersonMenuContext } from '../../hooks/social/useOpenPersonMenu';
import { PersonSheet } from './PersonSheet';

export function PersonMenuProvider({ children }: { children: ReactNode }): ReactElement {
  // The closed sheet stays mounted, so a report draft survives an accidental dismissal.
  const [person, setPerson] = useState<Person | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openPersonMenu({ id, displayName }: Person): void {
    setPerson({ id, displayName });
    setIsOpen(true);
  }

  return (
    <PersonMenuContext value={openPersonMenu}>
      {children}
      {person && (
        <PersonSheet key={person.id} person={person} isOpen={isOpen} onClose={() => setIsOpen(false)} />
      )}
    </PersonMenuContext>
  );
}
