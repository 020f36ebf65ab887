import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  getHeadingVariant,
  maxContentWidth,
  overlayColors,
  radii,
  spacing,
  useStyles,
  useTheme,
  type Theme,
} from '../../theme';
import { IconButton } from '../Button/IconButton';
import { X } from '../Icon/icons';
import { FormScrollView } from '../Layout/FormScrollView';
import { Text } from '../Text/Text';

type Props = { title: string; onClose: () => void; children: ReactNode };

let openSheetCount = 0;

/** iOS presents one modal at a time, so a sheet that opens without a tap must check this first. */
export function isAnySheetOpen(): boolean {
  return openSheetCount > 0;
}

/** A bottom sheet, open while it is mounted. The scrim and Android's back button close it. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // A modal fills the window, but below a banner the screen's own top inset is 0.
  const topInset = useSafeAreaFrame().y + insets.top;

  useEffect(() => {
    openSheetCount++;
    return () => void openSheetCount--;
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { direction }]}>
        <Pressable
          testID="sheet-dismiss-area"
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: topInset + spacing.md }]}
        />
        <View style={styles.sheet}>
          <FormScrollView
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.gutter },
            ]}
          >
            <View style={styles.header}>
              <Text role="heading" variant={getHeadingVariant(title)} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} isOnSurface onPress={onClose} />
            </View>
            {children}
          </FormScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: overlayColors.scrim },
    dismissArea: { flexGrow: 1 },
    sheet: {
      flexShrink: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: maxContentWidth,
      overflow: 'hidden',
      backgroundColor: colors.surface,
      borderTopStartRadius: radii.sheet,
      borderTopEndRadius: radii.sheet,
    },
    content: { padding: spacing.gutter, gap: spacing.md },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.md,
    },
  });
