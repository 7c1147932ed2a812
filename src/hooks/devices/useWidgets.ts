import dayjs from 'dayjs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { createWidgetTimeline } from '../../components/widgets/createWidgetTimeline';
import { getLocalDate } from '../../domain/dates';
import { useServices } from '../../services/ServicesContext';
import { useEnrollmentStore } from '../../store/enrollmentStore';
import { useHistoryStore, useIsHistoryComplete } from '../../store/historyStore';
import { useClockValue } from '../useClockValue';
import { ignoreDeviceError } from './ignoreDeviceError';

/** Replaces the widgets' timeline whenever its inputs change, which includes erasing all data. */
export function useWidgets(): void {
  const { widgets } = useServices();
  const { language } = useTranslation().i18n;
  const sessions = useHistoryStore((history) => history.sessions);
  const isHistoryComplete = useIsHistoryComplete();
  const enrollment = useEnrollmentStore((state) => state.enrollment);
  // A new UTC offset moves every midnight of the timeline.
  const dateWithOffset = useClockValue((nowMs) => dayjs(nowMs).format('YYYY-MM-DDZ'));

  useEffect(() => {
    if (!isHistoryComplete) return;
    const days = createWidgetTimeline(sessions, enrollment, getLocalDate(Date.now()));
    widgets.setTimeline(days).catch(ignoreDeviceError);
  }, [dateWithOffset, enrollment, isHistoryComplete, language, sessions, widgets]);
}
