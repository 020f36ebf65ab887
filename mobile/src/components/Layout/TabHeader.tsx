import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text/Text';
import { SplitRow } from './SplitRow';

type Props = { title: string; overline: string; trailing?: ReactNode };

export function TabHeader({ title, overline, trailing }: Props) {
  return (
    <SplitRow>
      <View style={styles.texts}>
        <Text variant="meta" isSecondary>
          {overline}
        </Text>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
      {trailing}
    </SplitRow>
  );
}

const styles = StyleSheet.create({ texts: { maxWidth: '100%' } });
