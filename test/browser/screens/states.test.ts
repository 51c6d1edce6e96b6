import { DAY, HOUR, localTime, MINUTE, toIso } from '@lowtide/core';
import { updateStation } from '@lowtide/server/chargers/updates';
import { changeStation } from '@lowtide/server/charging/changes';
import { createUser, expect } from '../fixtures';
import { auditScreen } from './audit-screen';
import { addMember } from './extreme-household';
import { rewriteResponses, test } from './fixtures';

test('the empty states pass the audit', async ({ app, audit, page, server, t }) => {
  const user = await createUser(server);
  await rewriteResponses(page, '**/prices?*', () => []);
  await app.openSignedIn(user);
  await app.openTab(t('tabs.Prices'));
  await audit('no-location', t('location.emptyTitle'));
  await user.post('/locations', { name: 'Home', priceArea: 'SE3' });
  await audit('prices-empty', t('prices.emptyTitle'));
  await app.openTab(t('tabs.Sessions'));
  await audit('sessions-empty', t('sessions.emptyTitle'));
  await app.tapButton(t('header.alerts'));
  await audit('notifications-empty', t('notifications.emptyTitle'));
});

test("a member's read-only screens pass the audit", async ({ app, audit, household, t }) => {
  await app.openSignedIn(household.member);
  await app.openTab(t('tabs.Strategy'));
  await audit('member-strategy', t('members.readOnly'));
  await app.openTab(t('tabs.More'));
  await app.tapButton(t('members.title'));
  await audit('member-members', t('members.leave'));
  await app.tapButton(t('members.leave'));
  await audit('member-leave', t('members.leaveText'));
});

test("a member's Strategy with no mode passes the audit", async ({
  app,
  audit,
  home,
  server,
  t,
}) => {
  await app.openSignedIn(await addMember(server, home));
  await app.openTab(t('tabs.Strategy'));
  await audit('member-no-mode', t('strategy.emptyTitle'));
});

test('a command timeout passes the audit', async ({ app, audit, home, page, t }) => {
  await rewriteResponses(page, '**/commands/*', (command) => ({ ...command, status: 'timeout' }));
  home.charger.plugIn(1);
  await app.openSignedIn(home.owner);
  home.charger.habits.ignoresCommands = true;
  await app.tapButton(t('home.start'));
  await audit('home-timeout', t('home.failures.timeout'));
});

test('a fault and its alert pass the audit', async ({ app, audit, home, t }) => {
  home.charger.fault(1);
  await app.openSignedIn(home.owner);
  await audit('home-fault', t('plan.outlooks.faulted'));
  await app.tapButton(t('header.unreadAlerts', { count: 1 }));
  await audit('notifications', t('notifications.new'));
});

test('a waiting car passes the audit', async ({ app, audit, home, t }) => {
  const [scheduleStart, scheduleEnd] = [3, 6].map((hours) =>
    localTime(Date.now() + hours * HOUR, 'Europe/Stockholm'),
  );
  await home.owner.put(`${home.path}/strategy`, { mode: 'scheduled', scheduleStart, scheduleEnd });
  home.charger.plugIn(1);
  await app.openSignedIn(home.owner);
  await audit('home-waiting', t('connector.states.suspended'));
});

test('an offline charger passes the audit', async ({ app, audit, home, server, t }) => {
  await app.openSignedIn(home.owner);
  await server.simulators.setOffline(home.charger, true);
  // Skips the three minutes of missed heartbeats.
  await changeStation(
    server.context,
    await home.owner.get(`/chargers/${home.chargerId}`),
    (inside, station) =>
      updateStation(inside, station, { online: false, lastSeenAt: Date.now() - 5 * MINUTE }),
  );
  await audit('home-charger-offline', t('plan.outlooks.offline'));
});

test('Home with two chargers passes the audit', async ({ app, audit, home, server }) => {
  const { ocppId } = await home.owner.post(`${home.path}/chargers`, { name: 'Carport', maxKw: 11 });
  await server.simulators.addCharger({ ocppId });
  await app.openSignedIn(home.owner);
  await audit('home-two-chargers', '#2 Carport');
});

test('a month in two currencies passes the audit', async ({ app, audit, household, page, t }) => {
  await rewriteResponses(page, '**/sessions/months*', (totals) =>
    totals.toSpliced(1, 0, { ...totals[0], currency: 'EUR' }),
  );
  await app.openSignedIn(household.owner);
  await audit('home-two-currencies', / \+ /);
  await app.openTab(t('tabs.Sessions'));
  await audit('sessions-two-currencies', t('sessions.totalSaved'));
});

test('stale prices pass the audit', async ({ app, audit, household, page, t }) => {
  const fetchedAt = toIso(Date.now() - 2 * DAY);
  await rewriteResponses(page, '**/prices?*', (points) =>
    points.map((point) => ({ ...point, fetchedAt })),
  );
  await app.openSignedIn(household.owner);
  await app.openTab(t('tabs.Prices'));
  await audit('prices-stale', t('prices.stale'));
});

test('estimated currents pass the audit', async ({ app, audit, household, page, t }) => {
  await rewriteResponses(page, `**${household.path}/chargers`, (chargers) => {
    chargers[0].connectors[1].ampsEstimated = true;
    return chargers;
  });
  await app.openSignedIn(household.owner);
  await app.openTab(t('tabs.More'));
  await app.tapButton(t('load.title'));
  await audit('load-estimated', t('load.estimated'));
});

test('a request that is pending and then fails passes the audit', async ({
  app,
  audit,
  household,
  page,
  screenshotDirectory,
  t,
}) => {
  const heldRoutes: any[] = [];
  await page.route('**/sessions/months*', (route) => heldRoutes.push(route));
  await app.openSignedIn(household.owner);
  await app.openTab(t('tabs.Sessions'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await auditScreen(page, 'loading', screenshotDirectory);

  await page.route('**/sessions/months*', (route) => route.abort());
  for (const route of heldRoutes) await route.abort();
  await audit('load-failed', t('common.loadFailed'));
});

test('being offline with unsaved input passes the audit', async ({
  app,
  audit,
  context,
  household,
  t,
}) => {
  await app.openSignedIn(household.owner);
  await app.openTab(t('tabs.Strategy'));
  await app.selectOption(t('strategy.modes.immediate'));
  await app.openTab(t('tabs.Home'));
  await context.setOffline(true);
  await audit('home-offline-unsaved', t('offline.recent'));
});
