import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { maxNoteLength } from '../../hooks';
import { spacing } from '../../theme';
import { Text } from '../Text/Text';
import { TextField } from './TextField';

type Props = { value: string; onChangeText: (note: string) => void };

export function NoteField({ value, onChangeText }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextField
        label={t('common.note')}
        placeholder={t('common.notePlaceholder')}
        multiline
        maxLength={maxNoteLength}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <Text variant="caption" content="numeric" isSecondary style={styles.counter}>
        {`${value.length}/${maxNoteLength}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end' },
});
