import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '../common/ListRow';

export function SignInRow(rowProps: Omit<ListRowProps, 'onPress'>): ReactElement {
  const navigation = useNavigation();
  return <ListRow {...rowProps} onPress={() => navigation.navigate('SignIn')} />;
}
