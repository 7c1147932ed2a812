export type SocialParams = Record<never, never>;
