import { StyleSheet, View } from 'react-native';
import { radii, spacing, useStyles, useTheme, type Theme } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Circle, CircleCheck } from '../Icon/icons';
import { Text, type TextProps } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  optionContent?: TextProps['content'];
  value: Value;
  onChange: (value: Value) => void;
};

export function RadioGroup<Value extends string>(props: Props<Value>) {
  const { label, options, optionContent, value, onChange } = props;
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChecked && styles.checked]}
          >
            <Text
              variant="strong"
              content={optionContent}
              color={isChecked ? colors.tones.done.text : colors.text}
            >
              {option.label}
            </Text>
            <Icon
              icon={isChecked ? CircleCheck : Circle}
              color={isChecked ? colors.tones.done.text : colors.secondaryText}
              size="large"
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { gap: spacing.sm },
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      backgroundColor: colors.surface,
      borderColor: colors.surface,
      borderRadius: radii.field,
      borderWidth: 2,
    },
    checked: { backgroundColor: colors.tones.done.fill, borderColor: colors.primary },
  });
