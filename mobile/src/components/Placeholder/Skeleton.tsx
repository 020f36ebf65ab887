import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useStyles, type Theme } from '../../theme';
import { Card } from '../Card/Card';

const cardCount = 3;
const lineWidths = ['35%', '75%', '55%'] as const;

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {lineWidths.map(width => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cards: { gap: spacing.md },
    line: { height: 14, borderRadius: radii.full, backgroundColor: colors.tones.planned.fill },
  });
