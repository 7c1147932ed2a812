import { useState, type ReactElement } from 'react';

import { Button } from '../../src/components/common/Button';
import { Section } from '../../src/components/common/Section';
import { useHistoryStore } from '../../src/store/historyStore';
import { exposeToTests } from '../exposeToTests';
import { loadSampleHistory, type SampleHistoryName } from '../history/sampleHistories';

const SAMPLES: { name: SampleHistoryName; label: string }[] = [
  { name: 'new-user', label: 'New user' },
  { name: 'three-months', label: 'Three months' },
  { name: 'ten-years', label: 'Ten years' },
];

exposeToTests({ loadSampleHistory });

export function HistoryControls(): ReactElement {
  const sessionCount = useHistoryStore((history) => history.sessions.length);
  const [loadingName, setLoadingName] = useState<SampleHistoryName | null>(null);

  async function loadSample(name: SampleHistoryName): Promise<void> {
    setLoadingName(name);
    await loadSampleHistory(name);
    setLoadingName(null);
  }

  return (
    <Section title={`Replace history (${sessionCount} sessions)`}>
      {SAMPLES.map(({ name, label }) => (
        <Button
          key={name}
          label={label}
          variant="secondary"
          isCompact
          isLoading={name === loadingName}
          onPress={() => void loadSample(name)}
        />
      ))}
    </Section>
  );
}
