import { screen } from '@testing-library/react-native';

import { createSession, createSetRecord } from '../../../test/createSession';
import { renderWithServices, setUpServices } from '../../../test/renderWithServices';
import { saveSession } from '../../store/historyStore';
import { SessionAchievements } from './SessionAchievements';

let services;

beforeEach(async () => {
  services = await setUpServices();
  await saveSession(createSession({ id: 'a', sets: [createSetRecord({ reps: 60 })] }));
});

function renderAchievements() {
  return renderWithServices(<SessionAchievements sessionId="a" />, services);
}

test.each(['Level 2', 'First Step', '60 reps'])('shows the achievement "%s"', (text) => {
  renderAchievements();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each(['badge', 'level'])('plays the %s animation the first time', (kind) => {
  renderAchievements();

  expect(screen.getByTestId(`${kind}-animation`)).toBeOnTheScreen();
});

test('plays no animation the second time', () => {
  renderAchievements().unmount();

  renderAchievements();

  expect(screen.queryAllByTestId(/-animation$/)).toEqual([]);
});
