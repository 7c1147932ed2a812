export async function startSyntheticSet(app, exerciseId, steps) {
  await app.page.evaluate(
    (values) => formcue.useCameraSourceStore.setState({ steps: values, playbackRate: 10 }),
    steps,
  );
  await app.navigateTo('CameraSet', { exerciseId });
}

export async function denyCamera(app) {
  await app.page.evaluate(() => (formcue.services.camera.permissionStatus = 'denied'));
}
