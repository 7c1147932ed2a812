import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { YearReviewPreview } from '../../components/progress/yearReview/YearReviewPreview';
import { useShareAction } from '../../hooks/progress/useShareAction';
import { useYearReview } from '../../hooks/progress/useYearReview';
import { formatYear } from '../../i18n/formatProgress';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';

const IMAGE_PIXEL_SIZE = { width: 1080, height: 1920 };

export function YearReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { sharing, viewCapture } = useServices();
  const [selectedYear, setSelectedYear] = useState<string>();
  const { years, review } = useYearReview(selectedYear);
  const cardRef = useRef<View>(null);
  const { isSharing, startSharing } = useShareAction(async () => {
    if (cardRef.current)
      await sharing.shareImage(await viewCapture.captureView(cardRef.current, IMAGE_PIXEL_SIZE));
  });
  return (
    <Screen
      title={t('progress:yearReview.title')}
      subtitle={t('progress:yearReview.subtitle')}
      navigationButton="back"
      isScrollable={false}
      footer={
        review && (
          <Button
            label={t('common:actions.share')}
            icon={Share}
            isLoading={isSharing}
            onPress={startSharing}
          />
        )
      }
    >
      {review ? (
        <View style={styles.content}>
          {years.length > 1 && (
            <ChipRow>
              {years.map((year) => (
                <Chip
                  key={year}
                  label={formatYear(year)}
                  isSelected={year === review.year}
                  onPress={() => setSelectedYear(year)}
                />
              ))}
            </ChipRow>
          )}
          <YearReviewPreview review={review} cardRef={cardRef} />
        </View>
      ) : (
        <StatusMessage
          icon={Sparkles}
          title={t('progress:yearReview.emptyTitle')}
          message={t('progress:yearReview.emptyMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg } });
