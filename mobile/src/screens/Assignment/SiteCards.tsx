import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { InfoRow } from '../../components/Card/InfoRow';
import { MapPin, Navigation, StickyNote } from '../../components/Icon/icons';
import { IconTile } from '../../components/Icon/IconTile';
import { Text } from '../../components/Text/Text';
import { showToast } from '../../components/Toast/Toast';
import { useDevice, type AssignmentView, type Site } from '../../hooks';
import { useStyles, useTheme } from '../../theme';
import { createStyles } from './AssignmentScreen.styles';

/** Where the site is, and the manager's notes about it. */
export function SiteCards({ view }: { view: AssignmentView }) {
  const styles = useStyles(createStyles);
  const notes = [view.assignment?.notes, view.site.notes].filter(Boolean).join('\n');
  return (
    <>
      {notes !== '' && (
        <Card style={styles.notesCard}>
          <IconTile icon={StickyNote} />
          <Text content="user" selectable>
            {notes}
          </Text>
        </Card>
      )}
      <AddressCard site={view.site} />
    </>
  );
}

function AddressCard({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const { maps } = useDevice();
  const { name, address, lat, lng, radiusM } = site;

  function openInMaps() {
    maps
      .openDestination({ address, lat, lng })
      .catch(() => showToast({ tone: 'paused', message: t('assignment.noMapsApp') }));
  }

  return (
    <Card>
      <InfoRow icon={MapPin} title={name} detail={address} content="user" />
      {maps.SiteMap && lat !== null && lng !== null && (
        <View accessible role="img" aria-label={t('assignment.map')} style={styles.map}>
          <maps.SiteMap lat={lat} lng={lng} radiusM={radiusM} isDark={isDark} />
        </View>
      )}
      <Button
        label={t('assignment.openInMaps')}
        icon={Navigation}
        variant="secondary"
        isCompact
        onPress={openInMaps}
      />
    </Card>
  );
}
