import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Icon } from './Icon';
import { ClockCheck } from './icons';

export function Logo() {
  const { colors } = useTheme();
  return (
    <View style={[styles.logo, { backgroundColor: colors.primary }]}>
      <Icon icon={ClockCheck} color={colors.onPrimary} size="illustration" />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: 72,
    height: 72,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
