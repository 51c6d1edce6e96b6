import { DAY, toIso } from '@lowtide/core';
import { createUser, expect } from '../fixtures';
import { auditScreen } from './audit-screen';
import { addMember } from './extreme-household';
import { editReplies, test } from './fixtures';

test('the empty states pass the audit', async ({ app, audit, page, server, t }) => {
  const user = await createUser(server);
  await editReplies(page, '**/prices?*', () => []);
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

test('a command timeout, a fault and its alert pass the audit', async ({
  app,
  audit,
  home,
  page,
  t,
}) => {
  await editReplies(page, '**/commands/*', (command) => ({ ...command, status: 'timeout' }));
  home.charger.plugIn(1);
  await app.openSignedIn(home.owner);
  home.charger.habits.ignoresCommands = true;
  await app.tapButton(t('home.start'));
  await audit('home-timeout', t('home.failures.timeout'));

  home.charger.fault(2);
  await app.selectOption(t('connector.name', { connectorNo: 2 }));
  await app.tapButton('Dismiss');
  await audit('home-fault', t('plan.outlooks.faulted'));
  await app.tapButton(t('header.unreadAlerts', { count: 1 }));
  await audit('notifications', t('notifications.new'));
});

test('stale prices and estimated currents pass the audit', async ({
  app,
  audit,
  household,
  page,
  t,
}) => {
  const fetchedAt = toIso(Date.now() - 2 * DAY);
  await editReplies(page, '**/prices?*', (points) =>
    points.map((point) => ({ ...point, fetchedAt })),
  );
  await editReplies(page, `**${household.path}/chargers`, (chargers) => {
    chargers[0].connectors[1].ampsEstimated = true;
    return chargers;
  });
  await app.openSignedIn(household.owner);
  await app.openTab(t('tabs.Prices'));
  await audit('prices-stale', t('prices.stale'));
  await app.openTab(t('tabs.More'));
  await app.tapButton(t('load.title'));
  await audit('load-estimated', t('load.estimated'));
});

test('loading, a failed request and being offline pass the audit', async ({
  app,
  audit,
  context,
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

  await app.openTab(t('tabs.Strategy'));
  await app.selectOption(t('strategy.modes.immediate'));
  await app.openTab(t('tabs.Home'));
  await context.setOffline(true);
  await audit('home-offline-unsaved', t('offline.recent'));
});
