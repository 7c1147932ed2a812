export type SocialParams = {
  BlockedPeople: undefined;
  Challenge: { challengeId: string };
  Invite: { token: string };
  OtherHistory: undefined;
  SignIn: undefined;
};
