import { hideToast, signInAsSampleUser } from '../support/account';
import { test } from '../support/fixtures';
import { loadSampleHistory } from '../support/history';
import { grantPro } from '../support/pro';

async function scrollToButton(app, key) {
  const button = app.getButton(await app.translateKey(key));
  await button.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('backup and account settings', async ({ app, page }) => {
  await app.openApp();
  await loadSampleHistory(app, 'three-months');
  await app.navigateTo('Settings');
  await scrollToButton(app, 'backup:file.import');
  await app.saveScreenshot('account-signed-out');

  await signInAsSampleUser(app);
  await grantPro(app);
  await app.pressButton('backup:cloud.backUp');
  await page.getByText(await app.translateKey('backup:cloud.done')).waitFor();
  await hideToast(app);
  await scrollToButton(app, 'backup:file.import');
  await app.saveScreenshot('account-backup');

  await app.pressButton('account:delete.action');
  await app.saveScreenshot('account-delete');
  await app.pressButton('common:actions.cancel');

  await app.getButton('Alex Morgan').click();
  await app.saveScreenshot('account-rename');
  await app.pressButton('common:actions.cancel');

  await app.pressButton('account:signOut.action');
  await app.saveScreenshot('account-sign-out');
  await app.pressButton('common:actions.cancel');

  await page.evaluate(() => {
    formcue.services.apiTransport.fake.database.findUserByEmail('alex@example.com').backups[0].text = '{';
  });
  await app.pressButton('backup:cloud.restore');
  await scrollToButton(app, 'backup:file.import');
  await app.saveScreenshot('account-backup-corrupt');

  await page.evaluate(() => {
    const { apiTransport } = formcue.services;
    apiTransport.sendRequest = (request, options) => {
      if (request.url.endsWith('/status')) return apiTransport.fake.sendRequest(request, options);
      options.onProgress({ direction: 'download', transferredBytes: 92_000, totalBytes: 149_000 });
      return new Promise(() => undefined);
    };
  });
  await app.pressButton('backup:cloud.restore');
  await app.saveScreenshot('account-backup-progress');

  await app.navigateTo('OtherHistory');
  await app.saveScreenshot('account-other-history');
});
