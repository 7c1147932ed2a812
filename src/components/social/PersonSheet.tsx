import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Person } from '../../api/types';
import { useEnqueueWrite } from '../../hooks/queries/queuedWrites';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isolateName } from '../../i18n/isolateName';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { PersonMenu, type PersonAction } from './PersonMenu';
import { ReportForm, type ReportDraft } from './ReportForm';

const EMPTY_DRAFT: ReportDraft = { text: '' };

interface PersonSheetProps {
  person: Person;
  isOpen: boolean;
  onClose(): void;
}

/** A person's menu, followed in the same sheet by the report form or a confirmation. */
export function PersonSheet({ person, isOpen, onClose }: PersonSheetProps): ReactElement {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const [action, setAction] = useState<PersonAction | null>(null);
  const [reportDraft, setReportDraft] = useState(EMPTY_DRAFT);
  const name = isolateName(person.displayName);
  const actionTitle = action ? t(`social:${action}.title`, { name }) : undefined;
  useAnnouncement(actionTitle);

  function closeSheet(): void {
    setAction(null);
    onClose();
  }

  function sendReport(report: Required<ReportDraft>): void {
    enqueueWrite({ type: 'report', id: randomUUID(), person, ...report }, t('social:report.done'));
    setReportDraft(EMPTY_DRAFT);
    closeSheet();
  }

  function confirmAction(type: 'block' | 'removeFriend'): void {
    enqueueWrite({ type, person }, t(`social:${type}.done`, { name }));
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={actionTitle ?? name}
      message={action ? t(`social:${action}.message`) : undefined}
      onClose={closeSheet}
    >
      {action === null && <PersonMenu person={person} onSelectAction={setAction} onCheered={closeSheet} />}
      {action === 'report' && (
        <ReportForm draft={reportDraft} onChange={setReportDraft} onSubmit={sendReport} />
      )}
      {(action === 'block' || action === 'removeFriend') && (
        <Button
          label={t(`social:${action}.action`)}
          variant="destructive"
          onPress={() => confirmAction(action)}
        />
      )}
      {action !== null && <Button label={t('common:actions.cancel')} variant="text" onPress={closeSheet} />}
    </Sheet>
  );
}
