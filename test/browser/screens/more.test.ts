import { test } from './fixtures';

test.beforeEach(async ({ app, household, t }) => {
  await app.openSignedIn(household.owner);
  await app.openTab(t('tabs.More'));
});

test('Devices, a charger and its sheets pass the audit', async ({ app, audit, t }) => {
  await app.tapButton(t('devices.title'));
  await audit('devices', t('devices.locations'));
  await app.tapButton('Laddboxen');
  await audit('charger', t('charger.connection'));
  await app.tapButton(t('charger.edit'));
  await audit('charger-edit', t('charger.maxPowerHint'));
  await app.tapButton(t('common.close'));
  await app.tapButton(t('charger.renew'));
  await audit('charger-renew', t('charger.renewText'));
  await app.tapButton(t('common.close'));
  await app.tapButton(t('charger.delete'));
  await audit('charger-delete', t('charger.deleteText'));
});

test('a car, a location and their sheets pass the audit', async ({ app, audit, t }) => {
  await app.tapButton(t('devices.title'));
  await app.tapButton('Mercedes-Benz');
  await audit('car', t('car.delete'));
  await app.tapButton(t('car.delete'));
  await audit('car-delete', t('car.deleteText'));
  await app.tapButton(t('common.close'));
  await app.tapButton(t('common.back'));
  await app.tapButton('SE3');
  await audit('location', t('location.delete'));
  await app.tapButton(t('location.delete'));
  await audit('location-delete', t('location.deleteText'));
});

test('Load management and its sheet pass the audit', async ({ app, audit, t }) => {
  await app.tapButton(t('load.title'));
  await audit('load', t('load.drawByPhase'));
  await app.tapButton(t('load.editFuse'));
  await audit('load-fuse', t('load.mainFuseHint'));
});

test('Members and its sheets pass the audit', async ({ app, audit, household, t }) => {
  await app.tapButton(t('members.title'));
  await audit('members', t('members.household'));
  await app.tapButton(t('members.badges.pending'));
  await audit('members-pending', t('members.pending.text'));
  await app.tapButton(t('common.close'));
  await app.tapButton(household.member.email);
  await audit('members-remove', t('members.active.text'));
  await app.tapButton(t('common.close'));
  await app.tapButton(t('members.invite'));
  await audit('members-invite', t('members.inviteText'));
});
