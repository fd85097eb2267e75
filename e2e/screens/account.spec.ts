import { openDownloads } from '../support/actions';
import { test } from '../support/fixtures';
import { createEmail } from '../support/phone';

test('paywall', async ({ phone, t, captureScreen }) => {
  await phone.launchApp({ controls: { nextPurchase: 'store unavailable' } });
  await phone.openTab('Settings');
  await captureScreen('account-settings');
  await phone.pressButton(t('access.seePlans'));
  await phone.getButton(t('common.retry')).waitFor();
  await captureScreen('account-paywall-error');
  await phone.setControls({ nextPurchase: 'slow' });
  await phone.pressButton(t('common.retry'));
  await captureScreen('account-paywall-loading');
  await phone.getText('NT$290').waitFor();
  await captureScreen('account-paywall');
  await phone.setControls({ nextPurchase: 'refused' });
  await phone.pressButton(t('paywall.startTrial'));
  await captureScreen('account-paywall-refused');
});

test('sign-in', async ({ phone, t, captureScreen }) => {
  const email = createEmail();
  await phone.launchApp({ controls: { subscription: 'premium' } });
  await phone.openTab('Settings');
  await phone.pressButton(t('signIn.title'));
  await captureScreen('account-sign-in');
  await phone.getField(t('signIn.email')).fill(email);
  await phone.pressButton(t('signIn.sendCode'));
  const code = await phone.readSignInCode(email);
  await phone.getField(t('signIn.code')).fill(code === '000000' ? '111111' : '000000');
  await phone.getText(t('errors.api.wrong_code')).waitFor();
  await captureScreen('account-sign-in-wrong-code');
  await phone.getField(t('signIn.code')).fill(code);
  await phone.getText(t('account.sync.idle')).waitFor();
  await captureScreen('account-settings-premium');
  await phone.pressButton(t('information.about.title'));
  await captureScreen('account-about');
  await phone.goBack();
  await phone.setControls({ network: 'server unavailable' });
  await phone.pressButton(t('deletion.title'));
  await phone.pressButton(t('deletion.confirm'));
  await phone.getText(t('deletion.serverFailedTitle')).waitFor();
  await captureScreen('account-deletion-unreachable');
});

test('downloads', async ({ phone, t, captureScreen }) => {
  await phone.launchApp();
  await openDownloads(phone);
  await phone.getText(t('downloads.contentStatus.upToDate')).waitFor();
  await captureScreen('downloads');
  // The second range is never answered.
  await phone.page.route('**/api/packs/A1', route =>
    route.request().headers().range!.startsWith('bytes=0-') ? route.continue() : undefined,
  );
  await phone.pressButton(t('downloads.download', { level: 'A1' }));
  await phone.getText('2.1 MB').waitFor();
  await captureScreen('downloads-running');
  await phone.setControls({ network: 'offline' });
  await captureScreen('downloads-failed');
});
