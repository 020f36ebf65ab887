import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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

/** A bottom sheet, open while it is mounted. The scrim and Android's back button close it. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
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
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.md }]}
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
