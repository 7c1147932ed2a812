import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/training/session';
import { deleteSession, saveSession } from '../../../store/historyStore';
import { showToast } from '../../../store/toastStore';
import { IconButton } from '../../common/IconButton';

export function SessionActions({ session, onDelete }: { session: Session; onDelete(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function deleteWithUndo(): void {
    onDelete();
    void deleteSession(session);
    showToast({
      message: t('progress:session.deleted'),
      action: { label: t('common:actions.undo'), onPress: () => void saveSession(session) },
    });
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        accessibilityLabel={t('common:actions.edit')}
        onPress={() => navigation.navigate('ManualLog', { sessionId: session.id })}
      />
      <IconButton
        icon={Trash}
        color="error"
        accessibilityLabel={t('common:actions.delete')}
        onPress={deleteWithUndo}
      />
    </>
  );
}
