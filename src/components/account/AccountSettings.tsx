import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountSession } from '../../hooks/account/useAccountSession';
import { useSnapshotFile } from '../../hooks/backup/useSnapshotFile';
import { useAccountProfile } from '../../hooks/queries/profileQueries';
import { CloudBackupPanel } from '../backup/CloudBackupPanel';
import { ListGroup } from '../common/ListGroup';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { Avatar } from '../social/Avatar';
import { EraseRow } from './EraseRow';
import { RenameSheet } from './RenameSheet';
import { SignedIn } from './SignedIn';
import { SignOutSheet } from './SignOutSheet';

function SignInRow(rowProps: Omit<ListRowProps, 'onPress'>): ReactElement {
  const navigation = useNavigation();
  return <ListRow {...rowProps} onPress={() => navigation.navigate('SignIn')} />;
}

function SignedOutRows(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SignInRow title={t('account:signIn')} subtitle={t('account:settings.signInHint')} icon={UserRound} />
      <EraseRow />
    </>
  );
}

function SignedInRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useAccountSession();
  const profile = useAccountProfile().data;
  const [openSheet, setOpenSheet] = useState<'rename' | 'signOut' | null>(null);
  return (
    <>
      {profile && (
        <ListRow
          title={profile.displayName}
          subtitle={profile.email}
          leading={<Avatar person={profile} size={36} />}
          onPress={() => setOpenSheet('rename')}
        />
      )}
      <ListRow
        title={t('social:blocked.title')}
        icon={Ban}
        onPress={() => navigation.navigate('BlockedPeople')}
      />
      <ListRow title={t('account:signOut.action')} icon={LogOut} onPress={() => setOpenSheet('signOut')} />
      <EraseRow session={session} />
      <RenameSheet isOpen={openSheet === 'rename'} onClose={() => setOpenSheet(null)} />
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={() => setOpenSheet(null)} />
    </>
  );
}

/** The Backup and Account groups of Settings. */
export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const { exportFile, importFile } = useSnapshotFile();
  return (
    <>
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
      <ListGroup title={t('account:settings.title')}>
        <SignedIn fallback={<SignedOutRows />}>
          <SignedInRows />
        </SignedIn>
      </ListGroup>
    </>
  );
}
