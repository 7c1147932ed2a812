import { getLocalDate } from '../../src/domain/dates';
import { createFriends, createUser, setVisibility } from '../support/apiRequests';
import { expect } from '../support/serverFixtures';
import { describeBackends, expectApiError, listItems, test } from './describeBackends';

function uploadReps({ api }, reps, deviceId = 'phone') {
  const total = { deviceId, date: getLocalDate(Date.now()), reps, minutes: 10, calories: 50 };
  return api.PUT('/api/v1/totals', { body: { items: [total] } });
}

async function shareReps(user, reps) {
  await setVisibility(user, true);
  await uploadReps(user, reps);
}

async function readLeaderboard(user, scope = 'friends') {
  const entries = await listItems(user, 'leaderboard', { scope, period: 'week', metric: 'reps', limit: 100 });
  return entries.map(({ rank, user: { id }, value }) => ({ rank, id, value }));
}

async function getWeeklyRepChallenge(user) {
  const challenges = await listItems(user, 'challenges');
  return challenges.find(({ period, metric }) => period === 'week' && metric === 'reps');
}

describeBackends(() => {
  test('totals are refused while the user is hidden', async ({ backend }) => {
    await expectApiError(uploadReps(await createUser(backend, 'Sam'), 10), 409, 'not_visible');
  });

  test('the leaderboard puts the highest total first', async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);

    await Promise.all([shareReps(sam, 10), shareReps(alex, 30)]);

    expect(await readLeaderboard(sam)).toEqual([
      { rank: 1, id: alex.id, value: 30 },
      { rank: 2, id: sam.id, value: 10 },
    ]);
  });

  test('equal totals share a rank', async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);

    await Promise.all([shareReps(sam, 10), shareReps(alex, 10)]);

    expect(await readLeaderboard(sam)).toMatchObject([{ rank: 1 }, { rank: 1 }]);
  });

  test("a total replaces its own device's and adds to another device's", async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);
    await shareReps(sam, 10);

    await uploadReps(sam, 20);
    await uploadReps(sam, 5, 'tablet');

    expect(await listItems(alex, 'friends')).toMatchObject([{ weekTotals: { reps: 25 } }]);
  });

  test('a hidden friend has no totals', async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);
    await shareReps(sam, 10);

    await setVisibility(sam, false);

    expect(await listItems(alex, 'friends')).toMatchObject([{ weekTotals: null }]);
  });

  test('a hidden friend has no rank', async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);
    await shareReps(sam, 10);

    await setVisibility(sam, false);

    expect(await readLeaderboard(alex)).toEqual([]);
  });

  test("a blocked person does not see the blocker on everyone's leaderboard", async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);
    await shareReps(sam, 10);
    const entryOfSam = expect.objectContaining({ id: sam.id });
    expect(await readLeaderboard(alex, 'everyone')).toContainEqual(entryOfSam);

    await sam.api.PUT(`/api/v1/blocks/${alex.id}`);

    expect(await readLeaderboard(alex, 'everyone')).not.toContainEqual(entryOfSam);
  });

  test('a challenge counts reps from before joining', async ({ backend }) => {
    const sam = await createUser(backend, 'Sam');
    await shareReps(sam, 40);
    const { id } = await getWeeklyRepChallenge(sam);

    await sam.api.PUT(`/api/v1/challenges/${id}/participation`);

    expect(await getWeeklyRepChallenge(sam)).toMatchObject({ isJoined: true, progress: 40 });
  });

  test('a participant is in the standings until leaving', async ({ backend }) => {
    const sam = await createUser(backend, 'Sam');
    await shareReps(sam, 40);
    const path = `challenges/${(await getWeeklyRepChallenge(sam)).id}`;
    const listParticipantIds = async () =>
      (await listItems(sam, `${path}/standings`)).map(({ user }) => user.id);
    await sam.api.PUT(`/api/v1/${path}/participation`);
    expect(await listParticipantIds()).toContain(sam.id);

    await sam.api.DELETE(`/api/v1/${path}/participation`);

    expect(await listParticipantIds()).not.toContain(sam.id);
  });
});
