export async function loadSampleHistory(app, name: 'three-months' | 'ten-years') {
  await app.page.evaluate((sampleName) => formcue.loadSampleHistory(sampleName), name);
}

export async function addSessions(app, sessions) {
  await app.page.evaluate(
    (values) => formcue.history.applyHistoryChanges({ sessions: values, tombstones: [] }),
    sessions,
  );
}
