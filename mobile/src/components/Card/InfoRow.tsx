import type { Tone } from '@klarzeit/common';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { Icon } from '../Icon/Icon';
import { ChevronRight } from '../Icon/icons';
import { IconTile } from '../Icon/IconTile';
import { Text, type TextProps } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

type Props = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  detail?: string;
  content?: TextProps['content'];
  trailing?: ReactNode;
  onPress?: () => void;
};

/** A card's row: icon tile, title and detail. With `onPress` it is a button that ends in a chevron. */
export function InfoRow(props: Props) {
  const { icon, tone, title, detail, content, trailing, onPress } = props;
  const { colors } = useTheme();
  const rowContent = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="strong" content={content}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="meta" isSecondary content={content}>
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {rowContent}
      <Icon icon={ChevronRight} color={colors.secondaryText} />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {rowContent}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
