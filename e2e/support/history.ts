export async function loadSampleHistory(app, name: 'three-months' | 'ten-years') {
  await app.page.evaluate((sampleName) => formcue.loadSampleHistory(sampleName), name);
}

export async function addSessions(app, sessions) {
  await app.page.evaluate(
    (values) => formcue.history.applyHistoryChanges({ sessions: values, tombstones: [] }),
    sessions,
  );
}

export async function openProgress(app, segment: 'overview' | 'records' | 'history' | 'badges') {
  await app.navigateTo('Tabs', { screen: 'Progress' });
  await app.page.getByRole('tab', { name: await app.translateKey(`progress:segments.${segment}`) }).click();
}

/** The role filter excludes Home's rows, which stay mounted under `aria-hidden`. */
export function getSessionRows(app) {
  return app.page.getByTestId('session-row').and(app.page.getByRole('button'));
}
