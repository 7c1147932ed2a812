import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { YearReview } from '../../../domain/progress/yearReview';
import { radius } from '../../../theme/tokens';
import { CARD_SIZE, YearReviewCard } from './YearReviewCard';

const MAX_SCALE = 1.25;

interface YearReviewPreviewProps {
  review: YearReview;
  /** Receives the view to capture, which has neither the preview's scale nor its rounded corners. */
  cardRef: Ref<View>;
}

/** Scales the card to fit the available area. */
export function YearReviewPreview({ review, cardRef }: YearReviewPreviewProps): ReactElement {
  const [scale, setScale] = useState(1);

  function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(MAX_SCALE, layout.width / CARD_SIZE.width, layout.height / CARD_SIZE.height));
  }

  return (
    <View onLayout={updateScale} style={styles.area}>
      <View style={[styles.frame, { transform: [{ scale }] }]}>
        <View ref={cardRef} collapsable={false} testID="year-review-card">
          <YearReviewCard review={review} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { ...CARD_SIZE, position: 'absolute', borderRadius: radius.sheet, overflow: 'hidden' },
});
