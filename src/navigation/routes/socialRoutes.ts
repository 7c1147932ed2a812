/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate each screen at launch. */
import type { SocialParams } from '../params/socialParams';
import type { RouteTable } from '../types';

export const SOCIAL_ROUTES: RouteTable<SocialParams> = {
  BlockedPeople: {
    getComponent: () => require('../../screens/social/BlockedPeopleScreen').BlockedPeopleScreen,
  },
  Challenge: { getComponent: () => require('../../screens/social/ChallengeScreen').ChallengeScreen },
  Invite: {
    getComponent: () => require('../../screens/social/InviteScreen').InviteScreen,
    path: 'invite/:token',
  },
  OtherHistory: {
    getComponent: () => require('../../screens/account/OtherHistoryScreen').OtherHistoryScreen,
  },
  SignIn: { getComponent: () => require('../../screens/account/SignInScreen').SignInScreen },
};
