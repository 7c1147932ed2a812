/** By default the athlete performs 30 times faster than real time, and then freezes. */
export async function configureCamera(app, settings) {
  await app.page.evaluate(
    (values) => formcue.useCameraSourceStore.setState({ playbackRate: 30, freezesAtEnd: true, ...values }),
    settings,
  );
}

export async function startSyntheticSet(app, exerciseId, steps) {
  await configureCamera(app, { steps });
  await app.navigateTo('CameraSet', { exerciseId });
}

export async function denyCamera(app) {
  await app.page.evaluate(() => (formcue.services.camera.permissionStatus = 'denied'));
}

export async function setPhotoPermission(app, status) {
  await app.page.evaluate((value) => (formcue.services.photoLibrary.permissionStatus = value), status);
}
