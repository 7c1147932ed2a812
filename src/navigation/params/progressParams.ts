export type ProgressParams = {
  SessionDetail: { sessionId: string };
  YearReview: undefined;
};
