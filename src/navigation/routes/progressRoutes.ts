import { SessionDetailScreen } from '../../screens/progress/SessionDetailScreen';
import { YearReviewScreen } from '../../screens/progress/YearReviewScreen';
import type { ProgressParams } from '../params/progressParams';
import type { RouteTable } from '../types';

export const PROGRESS_ROUTES: RouteTable<ProgressParams> = {
  SessionDetail: { component: SessionDetailScreen, path: 'sessions/:sessionId' },
  YearReview: { component: YearReviewScreen },
};
