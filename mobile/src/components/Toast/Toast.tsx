import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { maxContentWidth, radii, shadows, spacing } from '../../theme';
import { Notice, type NoticeProps } from '../Notice/Notice';

/** Clears the tab bar and the timer buttons. */
const bottomClearance = 96;
const visibilityMs = 4000;
const visibilityWithActionMs = 10_000;

export function showToast({ action, ...notice }: NoticeProps) {
  const hidingAction = action && {
    label: action.label,
    onPress: () => {
      Toast.hide();
      action.onPress();
    },
  };
  Toast.show({
    type: 'notice',
    props: { ...notice, action: hidingAction },
    visibilityTime: action ? visibilityWithActionMs : visibilityMs,
  });
  AccessibilityInfo.announceForAccessibility(notice.message);
}

const toastConfig: ToastConfig = {
  notice: ({ props, isVisible }) =>
    isVisible && (
      <View style={styles.toast}>
        <Notice {...props} isSilent />
      </View>
    ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      type="notice"
      position="bottom"
      bottomOffset={insets.bottom + bottomClearance}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: maxContentWidth - 2 * spacing.gutter,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
});
