export async function setWatchConnection(app, changes) {
  await app.page.evaluate((values) => formcue.services.watch.setConnection(values), changes);
}

export function getDeviceState(app, serviceName: 'watch' | 'liveActivity' | 'widgets') {
  return app.page.evaluate((name) => formcue.services[name].store.getState(), serviceName);
}
