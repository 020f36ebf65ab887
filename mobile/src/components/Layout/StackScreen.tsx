import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { maxContentWidth, spacing } from '../../theme';
import { FormScrollView } from './FormScrollView';

type Props = { header?: ReactNode; footer?: ReactNode; children: ReactNode };

/** A screen outside the tabs: scrolling content between a fixed header and footer. */
export function StackScreen({ header, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frame.y} style={styles.screen}>
      <View style={[styles.column, { paddingTop: insets.top }]}>
        {header && <View style={styles.header}>{header}</View>}
        <FormScrollView
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: insets.bottom + spacing.gutter },
          ]}
        >
          {children}
        </FormScrollView>
        {footer && (
          <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: maxContentWidth },
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, gap: spacing.md },
});
