import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../components/Button/IconButton';
import { Card } from '../../components/Card/Card';
import { Minus, Plus } from '../../components/Icon/icons';
import { Text } from '../../components/Text/Text';
import { useStyles, useTheme } from '../../theme';
import { createStyles } from './CorrectionRequestScreen.styles';
import { stepHour, stepMinutes } from './stepWallTime';

type Props = { label: string; value: string; onChange: (value: string) => void };

/** A time with large buttons above and below its hour and minutes. It can be typed as well. */
export function TimeStepper({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);

  function renderButtons(sign: 1 | -1) {
    const icon = sign === 1 ? Plus : Minus;
    const suffix = sign === 1 ? 'Later' : 'Earlier';
    return (
      <View style={styles.stepButtons}>
        <IconButton
          icon={icon}
          isOnSurface
          label={t(`correction.hour${suffix}`, { field: label })}
          onPress={() => onChange(stepHour(value, sign))}
        />
        <IconButton
          icon={icon}
          isOnSurface
          label={t(`correction.minutes${suffix}`, { field: label })}
          onPress={() => onChange(stepMinutes(value, sign))}
        />
      </View>
    );
  }

  return (
    <Card style={styles.stepper}>
      <Text aria-hidden variant="label" isSecondary isCentered>
        {label}
      </Text>
      {renderButtons(1)}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxLength={5}
        maxFontSizeMultiplier={1.2}
        selectTextOnFocus
        style={styles.timeInput}
      />
      {renderButtons(-1)}
    </Card>
  );
}
