import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const createStyles = () =>
  StyleSheet.create({
    dayCard: { gap: 0, paddingVertical: spacing.xs },
    row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
    details: { flex: 1 },
    addressRow: { columnGap: spacing.sm },
    // The chip moves below the address when less than this width would be left beside it.
    address: { flexBasis: 130, flexGrow: 1, flexShrink: 1 },
  });
