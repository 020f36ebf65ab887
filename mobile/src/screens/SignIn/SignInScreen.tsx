import { nativeLanguageNames } from '@klarzeit/common';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/Field/TextField';
import { IconLine } from '../../components/Icon/IconLine';
import {
  CameraOff,
  CloudOff,
  Languages,
  ScanQrCode,
  ShieldCheck,
} from '../../components/Icon/icons';
import { Logo } from '../../components/Icon/Logo';
import { SplitRow } from '../../components/Layout/SplitRow';
import { StackScreen } from '../../components/Layout/StackScreen';
import { Notice } from '../../components/Notice/Notice';
import { Text } from '../../components/Text/Text';
import { useDevice, useLanguage, usePermission, useSession, useSignIn } from '../../hooks';
import { useStyles } from '../../theme';
import { createStyles } from './SignInScreen.styles';
import { useSignInErrorMessage } from './useSignInErrorMessage';

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { language } = useLanguage();
  return (
    <StackScreen>
      <SplitRow style={styles.top}>
        <Logo />
        <Button
          label={nativeLanguageNames[language]}
          icon={Languages}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('Language')}
        />
      </SplitRow>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {t('signIn.title')}
      </Text>
      <Text isSecondary style={styles.intro}>
        {t('signIn.intro')}
      </Text>
      <SignOutReason />
      <ScanButton />
      <View style={styles.divider}>
        <View style={styles.dividerLine} />
        <Text isSecondary>{t('signIn.or')}</Text>
        <View style={styles.dividerLine} />
      </View>
      <CodeForm />
      <Text variant="meta" isSecondary isCentered style={styles.demoHint}>
        {t('signIn.demoHint')}
      </Text>
      <View style={styles.footer}>
        <IconLine icon={ShieldCheck}>{t('signIn.storedInEu')}</IconLine>
      </View>
    </StackScreen>
  );
}

function SignOutReason() {
  const { t } = useTranslation();
  const session = useSession();
  if (session.status !== 'signedOut' || session.reason === null) return null;
  const message = t(session.reason === 'revoked' ? 'signIn.errors.revoked' : 'signIn.expired');
  return <Notice tone="paused" message={message} />;
}

function ScanButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const camera = usePermission('camera');
  const [wasRefused, setWasRefused] = useState(false);

  async function openScanner() {
    const isGranted = (await camera.request()) === 'granted';
    setWasRefused(!isGranted);
    if (isGranted) navigation.navigate('Scanner');
  }

  return (
    <>
      <Button label={t('signIn.scan')} icon={ScanQrCode} onPress={openScanner} />
      {wasRefused && camera.status !== 'granted' && (
        <Notice
          tone="paused"
          icon={CameraOff}
          message={t('signIn.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: () => device.openSettings() }}
        />
      )}
    </>
  );
}

function CodeForm() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { signIn, isPending, isOffline, error, clearError } = useSignIn();
  const errorMessage = useSignInErrorMessage(error);
  const [code, setCode] = useState('');

  function changeCode(newCode: string) {
    setCode(newCode);
    clearError();
  }

  return (
    <>
      <TextField
        label={t('signIn.code')}
        value={code}
        error={errorMessage}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        maxFontSizeMultiplier={1.2}
        onChangeText={changeCode}
        onSubmitEditing={() => signIn(code)}
        style={styles.code}
      />
      {isOffline && !error && (
        <Notice tone="paused" icon={CloudOff} message={t('signIn.errors.offline')} />
      )}
      <Button
        label={t('signIn.submit')}
        variant="secondary"
        isBusy={isPending}
        onPress={() => signIn(code)}
      />
    </>
  );
}
