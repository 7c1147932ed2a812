import { screen } from '@testing-library/react-native';

import { createSession, createSetRecord } from '../../../../test/createSession';
import { renderWithServices, setUpServices } from '../../../../test/renderWithServices';
import { SessionDetail } from './SessionDetail';

async function renderSession(values) {
  renderWithServices(<SessionDetail session={createSession(values)} />, await setUpServices());
}

test('shows the cue of a set', async () => {
  await renderSession({ sets: [createSetRecord({ formScore: 70, cues: ['knee-valgus'] })] });

  expect(screen.getByText('Push your knees out')).toBeOnTheScreen();
});

test('shows the coaching note', async () => {
  await renderSession({ note: 'A steady tempo.' });

  expect(screen.getByText('A steady tempo.')).toBeOnTheScreen();
});

test('hides the section of an empty coaching note', async () => {
  await renderSession({ note: '' });

  expect(screen.queryByText('Coaching note')).toBeNull();
});
