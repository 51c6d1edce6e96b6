import { createApiClient } from '../../dev/server/api-client';
import { createEmail, expect, test, waitForCode, waitForMail } from './fixtures';

async function openFromMore(app, user, rowName: string) {
  await app.openSignedIn(user);
  await app.openTab('More');
  await app.tapButton(rowName);
}

test('check 10: a member sees Strategy read-only, and a direct save returns 403', async ({
  app,
  demo,
  page,
  server,
}) => {
  await app.openSignedIn(demo.member);
  await app.openTab('Strategy');
  await expect(app.getText(/Only the owner can change these settings/)).toBeVisible();
  await expect(app.getField('Highest price')).not.toBeEditable();
  await expect(page.getByRole('radio', { name: 'Solar' })).toBeDisabled();
  await expect(app.getButton(/^Saved?$/)).toBeHidden();

  const member = createApiClient(server.url, await page.evaluate('localStorage.token'));
  const [location] = await member.get<any>('/locations');
  expect(
    (await member.send('PUT', `/locations/${location.id}/strategy`, { mode: 'immediate' })).status,
  ).toBe(403);
});

test('check 12: deleting a charger with an active session is refused', async ({ app, home }) => {
  home.charger.plugIn(1);
  home.charger.start(1);
  await openFromMore(app, home.owner, 'Devices');
  await app.tapButton('Garage');
  await app.tapButton('Delete charger');
  await expect(app.getText('Delete Garage?')).toBeVisible();
  await app.tapButton('Delete charger');
  await expect(app.getText(/A charging session is active, so nothing was deleted/)).toBeVisible();
  expect(await home.owner.get(`${home.path}/chargers`)).toHaveLength(1);
});

test('a deleted charger leaves the list', async ({ app, home }) => {
  await openFromMore(app, home.owner, 'Devices');
  await app.tapButton('Garage');
  await app.tapButton('Delete charger');
  await expect(app.getText('Delete Garage?')).toBeVisible();
  await app.tapButton('Delete charger');
  await expect(app.getText('Chargers')).toBeVisible();
  await expect(app.getButton('Garage')).toBeHidden();
});

test('an invitation leads from the mail to the shared Home', async ({ app, home, server }) => {
  const email = createEmail();
  await openFromMore(app, home.owner, 'Members');
  await app.tapButton('Invite someone');
  await app.fillField('E-mail', ` ${email.toUpperCase()}`);
  await app.tapButton('Send invitation');
  await expect(app.getText('Pending')).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton(home.owner.email);
  await app.tapButton('Sign out');

  const { text } = await waitForMail(server, email, /invited/);
  const [, firstButton, secondButton] = text.match(/choose "(.+?)".* choose "(.+?)"/);
  await app.tapButton(firstButton);
  await app.fillField('E-mail', email);
  await app.tapButton(secondButton);
  await app.fillField('Six-digit code', await waitForCode(server, email));
  await expect(app.getText('No car is plugged in.')).toBeVisible();
});

test('an invited person who signs up with a password proves the address and lands on the shared Home', async ({
  app,
  home,
  server,
}) => {
  const email = createEmail();
  await home.owner.post(`${home.path}/members`, { email });
  await app.openSignedOut();
  await app.tapButton('Create account');
  await app.fillField('E-mail', email);
  await app.fillField('Password', 'correct horse');
  await app.tapButton('Create account');
  await app.tapButton('E-mail me a code');
  await app.fillField('Six-digit code', await waitForCode(server, email));
  await expect(app.getText('No car is plugged in.')).toBeVisible();
});

test('a forgotten password is replaced after a code sign-in', async ({ app, home, server }) => {
  const { email } = home.owner;
  await app.openSignedOut();
  await app.tapButton('Sign in');
  await app.fillField('E-mail', email);
  await app.tapButton('Forgot your password?');
  await app.fillField('Six-digit code', await waitForCode(server, email));
  await app.fillField('New password', 'a new password');
  await app.tapButton('Save');
  await expect(app.getText('No car is plugged in.')).toBeVisible();
  expect(
    (
      await createApiClient(server.url).send('POST', '/auth/sign-in', {
        email,
        password: 'a new password',
      })
    ).status,
  ).toBe(200);
});

test('a revoked token leads to Sign in', async ({ app, home }) => {
  await app.openSignedIn(home.owner);
  await home.owner.put('/me/password', {
    currentPassword: home.owner.password,
    password: 'a new password',
  });
  await expect(app.getText('Welcome back')).toBeVisible();
});

test('the favourite location opens first, and the header switches to another', async ({
  app,
  home,
}) => {
  const cabin = await home.owner.post('/locations', { name: 'Cabin', priceArea: 'SE2' });
  await home.owner.patch('/me', { favouriteLocationId: cabin.id });
  await app.openSignedIn(home.owner);
  await app.tapButton('Cabin. Switch location');
  await app.selectOption('Home');
  await expect(app.getText('No car is plugged in.')).toBeVisible();
});

test('leaving a form with unsaved input asks first', async ({ app, home }) => {
  await openFromMore(app, home.owner, 'Devices');
  await app.tapButton('Add a car');
  await app.fillField('Make', 'Volvo');
  await app.tapButton('Back');
  await app.tapButton('Keep editing');
  await expect(app.getField('Make')).toHaveValue('Volvo');
  await app.tapButton('Back');
  await app.tapButton('Discard');
  await expect(app.getText('Cars')).toBeVisible();
});

test('a saved car appears in the list', async ({ app, home }) => {
  await openFromMore(app, home.owner, 'Devices');
  await app.tapButton('Add a car');
  await app.fillField('Make', 'Volvo');
  await app.fillField('Model', 'EX30');
  await app.fillField('Battery', '69');
  await app.tapButton('Save car');
  await expect(app.getButton(/Volvo EX30 69\skWh/)).toBeVisible();
});

test('deleting a location after editing a field returns to Devices', async ({ app, home }) => {
  await openFromMore(app, home.owner, 'Devices');
  await app.tapButton('SE3');
  await app.fillField('Name', 'Renamed');
  await app.tapButton('Delete location');
  await expect(app.getText('Delete Home?')).toBeVisible();
  await app.tapButton('Delete location');
  await expect(app.getButton('Add a location')).toBeVisible();
  await expect(app.getButton('SE3')).toBeHidden();
});
