import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { useGetAlertsQuery } from '@/store/api/alerts-api';
import { useGetLocationsQuery } from '@/store/api/locations-api';
import { useAppDispatch } from '@/store/hooks';
import { locationSelected } from '@/store/selection-slice';
import { createStyles, radii, sizes, spacing } from '@/theme';
import { Icon, IconButton, Logo, PickerSheet, Row, Text, Touchable, useSheet } from '..';

export function TabHeader({ title }: { title: string }) {
  return (
    <Row gap="md" style={useStyles().header}>
      <Logo size={sizes.iconTile} />
      <LocationSwitcher title={title} />
      <AlertsButton />
    </Row>
  );
}

function LocationSwitcher({ title }: { title: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const location = useCurrentLocation();
  const { data: locations = [] } = useGetLocationsQuery();
  const canSwitch = locations.length > 1;

  const titles = (
    <>
      <Text role="heading" variant="heading" numberOfLines={1}>
        {title}
      </Text>
      {location && (
        <Row gap="xs">
          <Text variant="overline" tone="neutral" numberOfLines={1}>
            {location.name}
          </Text>
          {canSwitch && <Icon name="chevron-down" size={14} />}
        </Row>
      )}
    </>
  );
  if (!location || !canSwitch) return <View style={styles.titles}>{titles}</View>;

  return (
    <>
      <Touchable
        aria-label={t('header.switchLocation', { name: location.name })}
        onPress={sheet.open}
        style={styles.titles}
      >
        {titles}
      </Touchable>
      <PickerSheet
        sheet={sheet}
        title={t('devices.locations')}
        options={locations.map(({ id, name, priceArea }) => ({
          value: id,
          label: name,
          description: priceArea,
          icon: 'home-outline',
        }))}
        value={location.id}
        onSelect={(id) => dispatch(locationSelected(id))}
      />
    </>
  );
}

function AlertsButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: alerts = [] } = useGetAlertsQuery();
  const unreadCount = alerts.filter(({ read }) => !read).length;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={
          unreadCount > 0 ? t('header.unreadAlerts', { count: unreadCount }) : t('header.alerts')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && <View style={styles.unreadDot} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { minHeight: sizes.header, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  unreadDot: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: spacing.md,
    height: spacing.md,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radii.pill,
    backgroundColor: colors.red.vivid,
    pointerEvents: 'none',
  },
}));
