import { OtherHistoryScreen } from '../../screens/account/OtherHistoryScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { BlockedPeopleScreen } from '../../screens/social/BlockedPeopleScreen';
import { ChallengeScreen } from '../../screens/social/ChallengeScreen';
import { InviteScreen } from '../../screens/social/InviteScreen';
import type { SocialParams } from '../params/socialParams';
import type { RouteTable } from '../types';

export const SOCIAL_ROUTES: RouteTable<SocialParams> = {
  BlockedPeople: { component: BlockedPeopleScreen },
  Challenge: { component: ChallengeScreen },
  Invite: { component: InviteScreen, path: 'invite/:token' },
  OtherHistory: { component: OtherHistoryScreen },
  SignIn: { component: SignInScreen },
};
