import { SessionDetailScreen } from '../../screens/progress/SessionDetailScreen';
import type { ProgressParams } from '../params/progressParams';
import type { RouteTable } from '../types';

export const PROGRESS_ROUTES: RouteTable<ProgressParams> = {
  SessionDetail: { component: SessionDetailScreen, path: 'sessions/:sessionId' },
};
