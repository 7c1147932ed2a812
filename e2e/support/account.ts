/** Switches the preview to the in-memory fake API. A reload switches back. */
export async function selectFakeApi(app) {
  await app.page.evaluate(() => formcue.services.apiTransport.selectSource('fake'));
}

export async function signInAsSampleUser(app) {
  await selectFakeApi(app);
  await app.page.evaluate(() =>
    formcue.account.signInAsSampleUser(formcue.services, formcue.services.apiTransport.fake),
  );
}

export async function openSocial(app, segment?: 'friends' | 'challenges' | 'leaderboard') {
  await app.page.evaluate(() => formcue.navigationRef.navigate('Tabs', { screen: 'Social' }, { pop: true }));
  if (!segment) return;
  await app.page.getByRole('tab', { name: await app.translateKey(`social:segments.${segment}`) }).click();
}

export async function hideToast(app) {
  await app.page.evaluate(() => formcue.account.hideToast());
}
