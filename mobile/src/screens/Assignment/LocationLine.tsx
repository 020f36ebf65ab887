import { useTranslation } from 'react-i18next';
import { IconLine } from '../../components/Icon/IconLine';
import { Locate, MapPin, MapPinCheck, MapPinOff } from '../../components/Icon/icons';
import type { GpsFix } from '../../hooks';
import { useFormat } from '../../i18n/useFormat';
import { useTheme } from '../../theme';

/** One timer event with its location. Only "on site" is coloured: the rest is neutral. */
export function LocationLine({ gpsFix, isLocating }: { gpsFix: GpsFix; isLocating: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime, formatDistance } = useFormat();
  const { event, capturedAt, flag, distanceM } = gpsFix;

  function describeLocation() {
    if (isLocating) return { icon: Locate, text: t('location.locating') };
    if (flag === 'no_location') return { icon: MapPinOff, text: t('location.none') };
    if (flag === 'low_accuracy') return { icon: MapPin, text: t('location.lowAccuracy') };
    if (distanceM === null) return { icon: MapPinCheck, text: t('location.saved') };
    if (flag === 'far') {
      return { icon: MapPin, text: t('location.far', { distance: formatDistance(distanceM) }) };
    }
    return { icon: MapPinCheck, text: t('location.onSite'), color: colors.primary };
  }

  const { icon, text, color } = describeLocation();
  return (
    <IconLine icon={icon} variant="label" color={color}>
      {`${t(`location.events.${event}`, { time: formatTime(capturedAt) })} · ${text}`}
    </IconLine>
  );
}
