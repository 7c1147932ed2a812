import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnapshotFile } from '../../hooks/backup/useSnapshotFile';
import { SignedIn } from '../account/SignedIn';
import { SignInRow } from '../account/SignInRow';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { CloudBackupPanel } from './CloudBackupPanel';

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const { exportFile, importFile } = useSnapshotFile();
  return (
    <ListGroup title={t('backup:title')}>
      <SignedIn
        fallback={
          <SignInRow
            title={t('backup:cloud.title')}
            subtitle={t('backup:cloud.requiresAccount')}
            icon={CloudUpload}
          />
        }
      >
        <CloudBackupPanel />
      </SignedIn>
      <ListRow
        title={t('backup:file.export')}
        subtitle={t('backup:file.exportHint')}
        icon={FileUp}
        onPress={exportFile}
      />
      <ListRow
        title={t('backup:file.import')}
        subtitle={t('backup:file.importHint')}
        icon={FileDown}
        onPress={importFile}
      />
    </ListGroup>
  );
}
