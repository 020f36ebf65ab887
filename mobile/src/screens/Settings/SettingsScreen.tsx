import { nativeLanguageNames } from '@klarzeit/common';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { InfoRow } from '../../components/Card/InfoRow';
import { Icon } from '../../components/Icon/Icon';
import { Languages, LogOut, ShieldCheck, UserRound } from '../../components/Icon/icons';
import { TabHeader } from '../../components/Layout/TabHeader';
import { useTabContentPadding } from '../../components/Layout/TabList';
import { TabScreen } from '../../components/Layout/TabScreen';
import { Text } from '../../components/Text/Text';
import { useDevice, useIsDemo, useLanguage, useProfile } from '../../hooks';
import { useStyles, useTheme } from '../../theme';
import { LeaveDemoSheet } from './LeaveDemoSheet';
import { createStyles } from './SettingsScreen.styles';
import { SignOutSheet } from './SignOutSheet';
import { SyncCard } from './SyncCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const contentPadding = useTabContentPadding();
  const navigation = useNavigation();
  const { appVersion } = useDevice();
  const { language } = useLanguage();
  const isDemo = useIsDemo();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ExitSheet = isDemo ? LeaveDemoSheet : SignOutSheet;
  return (
    <TabScreen header={<TabHeader overline="Klarzeit" title={t('tabs.settings')} />}>
      <ScrollView contentContainerStyle={[contentPadding, styles.content]}>
        <ProfileCard />
        <SyncCard />
        <Card style={styles.links}>
          <InfoRow
            icon={Languages}
            title={t('language.title')}
            detail={nativeLanguageNames[language]}
            onPress={() => navigation.navigate('Language')}
          />
          <InfoRow
            icon={ShieldCheck}
            title={t('privacy.title')}
            detail={t('privacy.summary')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
        <Button
          label={t(isDemo ? 'demo.leave' : 'settings.signOut')}
          icon={LogOut}
          variant="danger"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
        <Text variant="meta" isSecondary isCentered>
          {t('settings.version', { version: appVersion })}
        </Text>
      </ScrollView>
      {isSheetOpen && <ExitSheet onClose={() => setIsSheetOpen(false)} />}
    </TabScreen>
  );
}

function ProfileCard() {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { employee, company } = useProfile();
  return (
    <View accessible style={styles.profile}>
      <View style={styles.avatar}>
        <Icon icon={UserRound} color={colors.onPrimary} size="large" />
      </View>
      <View style={styles.profileTexts}>
        <Text variant="cardTitle" content="user" color={colors.tones.done.text}>
          {employee.name}
        </Text>
        <Text variant="meta" content="user" color={colors.tones.done.text}>
          {company.name}
        </Text>
      </View>
    </View>
  );
}
