import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const createStyles = () =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 88,
      paddingTop: spacing.md,
    },
  });
