import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Person } from '../../api/types';
import { useFriends } from '../../hooks/queries/friendQueries';
import { useCheer } from '../../hooks/social/useCheer';
import { formatNumber } from '../../i18n/format';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { StatTile } from '../common/StatTile';
import { METRIC_STYLES, METRICS } from './metricStyles';

const MIN_TILE_WIDTH = 76;

export type PersonAction = 'removeFriend' | 'report' | 'block';

interface PersonMenuProps {
  person: Person;
  onSelectAction(action: PersonAction): void;
  onCheered(): void;
}

export function PersonMenu({ person, onSelectAction, onCheered }: PersonMenuProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { sendCheer } = useCheer(person);
  const friend = useFriends().data?.find(({ id }) => id === person.id);
  const weekTotals = friend?.weekTotals;

  function cheerFriend(): void {
    sendCheer();
    onCheered();
  }

  return (
    <>
      {weekTotals && (
        <>
          <AppText variant="label" weight="semibold" color="textSecondary">
            {t('social:friends.thisWeek')}
          </AppText>
          <View style={styles.totals}>
            {METRICS.map((metric) => (
              <View key={metric} style={[styles.total, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
                <StatTile
                  {...METRIC_STYLES[metric]}
                  value={formatNumber(weekTotals[metric])}
                  label={t(`social:metrics.${metric}`)}
                />
              </View>
            ))}
          </View>
        </>
      )}
      {friend && <Button label={t('social:cheers.action')} icon={PartyPopper} onPress={cheerFriend} />}
      <ListGroup>
        {friend && (
          <ListRow
            title={t('social:removeFriend.action')}
            icon={UserRoundMinus}
            onPress={() => onSelectAction('removeFriend')}
          />
        )}
        <ListRow title={t('social:report.action')} icon={Flag} onPress={() => onSelectAction('report')} />
        <ListRow
          title={t('social:block.action')}
          icon={Ban}
          isDestructive
          onPress={() => onSelectAction('block')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  total: { flexGrow: 1, flexDirection: 'row' },
});
