import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { startNoteWriter } from '../../store/integrations/coachingNotes';
import { useAutomaticCloudSync } from './useAutomaticCloudSync';
import { useHealthExport } from './useHealthExport';
import { useReminderScheduling } from './useReminderScheduling';
import { useStorageReports } from './useStorageReports';

export function useIntegrationEffects(): void {
  const { languageModel } = useServices();
  useEffect(() => startNoteWriter(languageModel), [languageModel]);
  useHealthExport();
  useAutomaticCloudSync();
  useReminderScheduling();
  useStorageReports();
}
