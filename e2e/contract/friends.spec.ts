import { randomUUID } from 'node:crypto';

import { createApiClient, readBody } from '../../src/api/client';
import { acceptInvite, createFriends, createInvite, createUser } from '../support/apiRequests';
import { expect } from '../support/serverFixtures';
import { describeBackends, expectApiError, listItems, test } from './describeBackends';

async function listGrantedDays({ api }) {
  return (await readBody(api.GET('/api/v1/me'))).inviteGrants.map(({ days }) => days);
}

function sendCheer(sender, recipient, id = randomUUID()) {
  return sender.api.POST('/api/v1/cheers', { body: { id, recipientId: recipient.id } });
}

function sendReport(sender, targetUserId, id = randomUUID()) {
  return sender.api.POST('/api/v1/reports', { body: { id, targetUserId, reason: 'spam', text: '' } });
}

describeBackends(() => {
  test('an invite can be previewed without an account', async ({ backend }) => {
    const { token } = await createInvite(await createUser(backend, 'Sam'));

    const preview = await readBody(createApiClient(backend).GET(`/api/v1/invite-links/${token}`));

    expect(preview).toMatchObject({ inviterName: 'Sam', rewardDays: 7 });
  });

  test('a duplicated request creates one invite', async ({ backend }) => {
    const sam = await createUser(backend, 'Sam');

    await Promise.all([createInvite(sam), createInvite(sam)]);

    expect(await listItems(sam, 'invites')).toMatchObject([{ acceptedCount: 0, maxAcceptedCount: 20 }]);
  });

  test('a duplicated acceptance rewards both people once', async ({ backend }) => {
    const sam = await createUser(backend, 'Sam');
    const invite = await createInvite(sam);
    const alex = await createUser(backend, 'Alex');

    await Promise.all([acceptInvite(alex, invite), acceptInvite(alex, invite)]);

    expect([await listGrantedDays(sam), await listGrantedDays(alex)]).toEqual([[7], [7]]);
  });

  test('an account that is older than the invite earns no reward', async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);

    expect([await listGrantedDays(sam), await listGrantedDays(alex)]).toEqual([[], []]);
  });

  test('a deleted and recreated account earns no second reward', async ({ backend }) => {
    const invite = await createInvite(await createUser(backend, 'Sam'));
    const alex = await createUser(backend, 'Alex');
    await acceptInvite(alex, invite);
    await alex.api.DELETE('/api/v1/me');

    const { grant } = await acceptInvite(await createUser(backend, 'Alex', alex.email), invite);

    expect(grant).toBeNull();
  });

  test("the inviter's own link is refused", async ({ backend }) => {
    const sam = await createUser(backend, 'Sam');

    await expectApiError(acceptInvite(sam, await createInvite(sam)), 409, 'own_invite');
  });

  test('a revoked invite is refused', async ({ backend }) => {
    const sam = await createUser(backend, 'Sam');
    const invite = await createInvite(sam);

    await sam.api.DELETE(`/api/v1/invites/${invite.id}`);

    await expectApiError(acceptInvite(await createUser(backend, 'Alex'), invite), 410, 'invite_expired');
  });

  test('a removed friend cannot return with the old link', async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);
    const [invite] = await listItems(sam, 'invites');

    await sam.api.DELETE(`/api/v1/friends/${alex.id}`);

    await expectApiError(acceptInvite(alex, invite), 410, 'invite_expired');
  });

  test('a duplicated cheer arrives once', async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);
    const id = randomUUID();

    await Promise.all([sendCheer(sam, alex, id), sendCheer(sam, alex, id)]);

    expect(await listItems(alex, 'cheers')).toMatchObject([{ id, sender: { displayName: 'Sam' } }]);
  });

  test('a fourth cheer for one friend in a day is refused', async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);
    for (let cheerIndex = 0; cheerIndex < 3; cheerIndex++) await sendCheer(sam, alex);

    await expectApiError(sendCheer(sam, alex), 429, 'rate_limited');
  });

  test('a block ends the friendship for both people', async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);

    await sam.api.PUT(`/api/v1/blocks/${alex.id}`);

    expect([await listItems(sam, 'friends'), await listItems(alex, 'friends')]).toEqual([[], []]);
  });

  test('a block hides earlier cheers', async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);
    await sendCheer(alex, sam);

    await sam.api.PUT(`/api/v1/blocks/${alex.id}`);

    expect(await listItems(sam, 'cheers')).toEqual([]);
  });

  test('a blocked person is listed until unblocked', async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);
    await sam.api.PUT(`/api/v1/blocks/${alex.id}`);
    expect(await listItems(sam, 'blocks')).toEqual([{ id: alex.id, displayName: 'Alex' }]);

    await sam.api.DELETE(`/api/v1/blocks/${alex.id}`);

    expect(await listItems(sam, 'blocks')).toEqual([]);
  });

  test('a report about an unknown account is refused', async ({ backend }) => {
    await expectApiError(sendReport(await createUser(backend, 'Sam'), randomUUID()), 404, 'user_not_found');
  });

  test('a replayed write succeeds', async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);
    const [invite] = await listItems(sam, 'invites');
    const [challenge] = await listItems(sam, 'challenges');
    const reportId = randomUUID();
    const writes = [
      () => sendReport(sam, alex.id, reportId),
      () => sam.api.DELETE(`/api/v1/invites/${invite.id}`),
      () => sam.api.PUT(`/api/v1/challenges/${challenge.id}/participation`),
      () => sam.api.DELETE(`/api/v1/challenges/${challenge.id}/participation`),
      () => sam.api.DELETE(`/api/v1/friends/${alex.id}`),
      () => sam.api.PUT(`/api/v1/blocks/${alex.id}`),
      () => sam.api.DELETE(`/api/v1/blocks/${alex.id}`),
    ];

    for (const sendWrite of writes) {
      await sendWrite();
      expect((await sendWrite()).response.ok).toBe(true);
    }
  });
});
