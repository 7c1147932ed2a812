import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import type { Person } from '../../api/types';
import { isolateName } from '../../i18n/isolateName';
import { useAccountStore } from '../../store/accountStore';
import { useEnqueueWrite } from '../queries/queuedWrites';
import { useToday } from '../useToday';

export function useCheer(person: Person): { isCheeredToday: boolean; sendCheer(): void } {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const today = useToday();
  const cheerDatesByUserId = useAccountStore((account) => account.cheerDatesByUserId);

  function sendCheer(): void {
    enqueueWrite(
      { type: 'cheer', id: randomUUID(), person },
      t('social:cheers.sent', { name: isolateName(person.displayName) }),
    );
    void useAccountStore.saveState({ cheerDatesByUserId: { ...cheerDatesByUserId, [person.id]: today } });
  }

  return { isCheeredToday: cheerDatesByUserId[person.id] === today, sendCheer };
}
