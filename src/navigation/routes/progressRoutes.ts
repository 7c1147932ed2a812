/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate each screen at launch. */
import type { ProgressParams } from '../params/progressParams';
import type { RouteTable } from '../types';

export const PROGRESS_ROUTES: RouteTable<ProgressParams> = {
  SessionDetail: {
    getComponent: () => require('../../screens/progress/SessionDetailScreen').SessionDetailScreen,
    path: 'sessions/:sessionId',
  },
  YearReview: { getComponent: () => require('../../screens/progress/YearReviewScreen').YearReviewScreen },
};
