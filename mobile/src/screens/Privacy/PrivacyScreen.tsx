import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { InfoRow } from '../../components/Card/InfoRow';
import { Bug, MapIcon, MapPin, Timer, UserRound } from '../../components/Icon/icons';
import { BackHeader } from '../../components/Layout/BackHeader';
import { StackScreen } from '../../components/Layout/StackScreen';
import { Text } from '../../components/Text/Text';
import { useProfile } from '../../hooks';

const topics = [
  { key: 'records', icon: Timer },
  { key: 'location', icon: MapPin },
  { key: 'google', icon: MapIcon },
  { key: 'crash', icon: Bug },
  { key: 'rights', icon: UserRound },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { company } = useProfile();
  return (
    <StackScreen header={<BackHeader title={t('privacy.title')} />}>
      {topics.map(({ key, icon }) => (
        <Card key={key}>
          <InfoRow icon={icon} title={t(`privacy.${key}Title`)} />
          <Text isSecondary>{t(`privacy.${key}`, { days: company.coordinateRetentionDays })}</Text>
        </Card>
      ))}
    </StackScreen>
  );
}
