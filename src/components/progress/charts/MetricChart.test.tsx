import { screen } from '@testing-library/react-native';

import { createSetRecord } from '../../../../test/createSession';
import { renderWithServices, setUpServices } from '../../../../test/renderWithServices';
import { addDays } from '../../../domain/progress/calendar';
import { MetricChart } from './MetricChart';

async function renderChart(pointCount) {
  const entries = Array.from({ length: pointCount }, (_, index) => ({
    sessionId: String(index),
    date: addDays('2024-01-01', index),
    sets: [createSetRecord({ weightKg: 20 + index / 10 })],
  }));
  renderWithServices(<MetricChart entries={entries} metric="maxWeight" />, await setUpServices());
}

test('suggests a longer range for 0 points', async () => {
  await renderChart(0);

  expect(screen.getByText(/Try a longer range/)).toBeOnTheScreen();
});

test.each([
  [1, 'Top weight: 20 kg on Jan 1, 2024.'],
  [1000, 'Top weight went from 20 kg on Jan 1, 2024 to 119.9 kg on Sep 26, 2026. The best was 119.9 kg.'],
])('summarizes %i points for screen readers', async (pointCount, expectedSummary) => {
  await renderChart(pointCount);

  expect(screen.getByRole('img', { name: expectedSummary })).toBeOnTheScreen();
});
