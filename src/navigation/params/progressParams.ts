export type ProgressParams = {
  SessionDetail: { sessionId: string };
};
