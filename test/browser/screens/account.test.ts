import { waitForCode } from '../fixtures';
import { createLongEmail } from './extreme-household';
import { test } from './fixtures';

test('the screens of a forgotten password pass the audit', async ({ app, audit, server, t }) => {
  const email = createLongEmail();
  await app.openSignedOut();
  await audit('welcome', t('welcome.headline'));
  await app.tapButton(t('more.preferences'));
  await audit('welcome-preferences', t('more.appearance'));
  await app.tapButton(t('common.close'));
  await app.tapButton(t('auth.signIn'));
  await app.fillField(t('auth.email'), email);
  await audit('sign-in', t('auth.signInHeadline'));
  await app.tapButton(t('auth.forgotPassword'));
  await app.fillField(t('auth.code'), '204');
  await audit('code', t('auth.codeHeadline'));
  await app.fillField(t('auth.code'), await waitForCode(server, email));
  await audit('new-password', t('account.resetHeadline'));
});

test('the screens of an invited sign-up pass the audit', async ({ app, audit, home, t }) => {
  const email = createLongEmail();
  await home.owner.post(`${home.path}/members`, { email });
  await app.openSignedOut();
  await app.tapButton(t('auth.createAccount'));
  await app.fillField(t('auth.email'), email);
  await app.fillField(t('auth.password'), 'short');
  await app.tapButton(t('auth.createAccount'));
  await audit('sign-up', t('problems.tooShort', { min: 8 }));
  await app.fillField(t('auth.password'), 'correct horse');
  await app.tapButton(t('auth.createAccount'));
  await audit('email-proof', t('account.invitedHeadline'));
  await app.tapButton(t('common.skip'));
  for (let setupStep = 1; setupStep <= 3; setupStep++) await app.tapButton(t('common.skip'));
  await audit('home-invitation', t('account.invitationWaiting'));
});

test('Account and its sheets pass the audit', async ({ app, audit, household, t }) => {
  await app.openSignedIn(household.owner);
  await app.openTab(t('tabs.More'));
  await audit('more', t('more.appearance'));
  await app.tapButton(household.owner.email);
  await audit('account', t('account.signOut'));
  await app.tapButton(t('account.name'));
  await audit('account-name', t('account.nameHint'));
  await app.tapButton(t('common.close'));
  await app.tapButton(t('account.changePassword'));
  await audit('account-password', t('account.passwordText'));
  await app.tapButton(t('common.close'));
  await app.tapButton(t('account.delete'));
  await audit('account-delete', t('account.deleteTitle'));
});
