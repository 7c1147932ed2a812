import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoCard } from '../common/InfoCard';

export function CoachingNote({ note }: { note: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!note) return null;
  return <InfoCard icon={MessageSquareQuote} title={t('progress:session.note')} message={note} />;
}
