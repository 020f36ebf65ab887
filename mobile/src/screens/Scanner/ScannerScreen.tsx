import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/Button/IconButton';
import { Flashlight, FlashlightOff, Keyboard, X } from '../../components/Icon/icons';
import { SplitRow } from '../../components/Layout/SplitRow';
import { StackScreen } from '../../components/Layout/StackScreen';
import { Notice } from '../../components/Notice/Notice';
import { Text } from '../../components/Text/Text';
import { useDevice, useSignIn } from '../../hooks';
import { overlayColors, useStyles } from '../../theme';
import { useSignInErrorMessage } from '../SignIn/useSignInErrorMessage';
import { CameraUnavailable } from './CameraUnavailable';
import { createStyles } from './ScannerScreen.styles';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { QrScanner } = useDevice().camera;
  const { handleScan, isPending, error, clearError } = useSignIn();
  const errorMessage = useSignInErrorMessage(error);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCamera, setHasCamera] = useState(true);

  if (!hasCamera) return <CameraUnavailable onRetry={() => setHasCamera(true)} />;

  const header = (
    <SplitRow>
      <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />

      <IconButton
        icon={isTorchOn ? FlashlightOff : Flashlight}
        label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </SplitRow>
  );

  const footer = (
    <>
      {errorMessage !== undefined && (
        <Notice
          tone="missed"
          message={errorMessage}
          action={{ label: t('common.retry'), onPress: clearError }}
        />
      )}
      <Button
        label={t(isPending ? 'scanner.signingIn' : 'scanner.typeCode')}
        icon={Keyboard}
        variant="secondary"
        isBusy={isPending}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={StyleSheet.absoluteFill}>
        <QrScanner
          isActive={isFocused}
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={() => setHasCamera(false)}
        />
      </View>
      <StackScreen header={header} footer={footer}>
        <View style={styles.target}>
          <Viewfinder />
          {errorMessage === undefined && (
            <View style={styles.hint}>
              <Text color={overlayColors.text} isCentered>
                {t('scanner.hint')}
              </Text>
            </View>
          )}
        </View>
      </StackScreen>
    </View>
  );
}
