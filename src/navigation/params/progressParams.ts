export type ProgressParams = Record<never, never>;
