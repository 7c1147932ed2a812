import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useManualLog, type ManualLogOptions } from '../../hooks/manualLog/useManualLog';
import { useIsTablet } from '../../hooks/useIsTablet';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { Sheet } from '../common/Sheet';
import { SidebarLayout } from '../common/SidebarLayout';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { FinishBar } from './FinishBar';
import { LogDetails } from './LogDetails';
import { LogExerciseList } from './LogExerciseList';
import { LogMuscles } from './LogMuscles';
import { LogUnitSelector } from './LogUnitSelector';

interface ManualLogFormProps extends ManualLogOptions {
  onSaved(sessionId: string): void;
}

export function ManualLogForm({ onSaved, ...options }: ManualLogFormProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const log = useManualLog(options);
  const mode = options.original ? 'edit' : 'create';
  const details = (
    <>
      {log.isRestored && <Notice icon={History} message={t('manualLog:restored')} />}
      <LogDetails />
    </>
  );
  return (
    <FormProvider {...log.form}>
      <Screen
        title={t(`manualLog:${mode}.title`)}
        navigationButton="close"
        isScrollable={false}
        isWide={isTablet}
        headerActions={<LogUnitSelector />}
        footer={<FinishBar label={t(`manualLog:${mode}.submit`)} onFinish={log.finishLog} />}
      >
        <SidebarLayout
          sidebar={
            isTablet && (
              <>
                {details}
                <LogMuscles />
              </>
            )
          }
        >
          <LogExerciseList header={isTablet ? null : details} />
        </SidebarLayout>
      </Screen>
      <Sheet
        isOpen={log.uncheckedRowCount > 0}
        title={t('manualLog:unchecked.title', { count: log.uncheckedRowCount })}
        message={t('manualLog:unchecked.message')}
        onClose={log.cancelFinish}
      >
        <Button label={t('manualLog:unchecked.saveAll')} onPress={log.saveAllRows} />
        <Button
          label={t('manualLog:unchecked.saveChecked')}
          variant="secondary"
          onPress={log.saveCheckedRows}
        />
      </Sheet>
      <UnsavedChangesGuard
        hasChanges={log.hasChanges}
        isSaved={log.isSaved}
        title={t(`manualLog:${mode}.discardTitle`)}
        message={t(`manualLog:${mode}.discardMessage`)}
        discardLabel={t('manualLog:discard')}
        onDiscard={log.discardLog}
        onSaved={() => onSaved(log.form.getValues('sessionId'))}
      />
    </FormProvider>
  );
}
