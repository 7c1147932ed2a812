import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccountSession } from '../../hooks/account/useAccountSession';
import { useAccountProfile } from '../../hooks/queries/profileQueries';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Avatar } from '../social/Avatar';
import { EraseRow } from './EraseRow';
import { RenameSheet } from './RenameSheet';
import { SignedIn } from './SignedIn';
import { SignInRow } from './SignInRow';
import { SignOutSheet } from './SignOutSheet';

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
  const { t, i18n } = useTranslation();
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
      <ListRow
        title={t('account:signOut.action')}
        leading={
          <View style={i18n.dir() === 'rtl' && styles.mirrored}>
            <IconTile icon={LogOut} />
          </View>
        }
        onPress={() => setOpenSheet('signOut')}
      />
      <EraseRow session={session} />
      <RenameSheet isOpen={openSheet === 'rename'} onClose={() => setOpenSheet(null)} />
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={() => setOpenSheet(null)} />
    </>
  );
}

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('account:settings.title')}>
      <SignedIn fallback={<SignedOutRows />}>
        <SignedInRows />
      </SignedIn>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
