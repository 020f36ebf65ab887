import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getHeadingVariant, spacing } from '../../theme';
import { IconButton } from '../Button/IconButton';
import { ArrowLeft } from '../Icon/icons';
import { Text, type TextProps } from '../Text/Text';

type Props = { title: string; titleContent?: TextProps['content']; subtitle?: string };

export function BackHeader({ title, titleContent, subtitle }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={getHeadingVariant(title)}
          content={titleContent}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="meta" isSecondary numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
