import type { Language } from '@klarzeit/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Languages } from '../../components/Icon/icons';
import { IconTile } from '../../components/Icon/IconTile';
import { StackScreen } from '../../components/Layout/StackScreen';
import { Localization } from '../../components/Localization/Localization';
import { Text } from '../../components/Text/Text';
import { useLanguage } from '../../hooks';
import { useStyles } from '../../theme';
import { createStyles } from './FirstLanguageScreen.styles';
import { LanguageOptions } from './LanguageOptions';

/** The first launch. It previews the selected language, which is stored only on Continue. */
export function FirstLanguageScreen() {
  const [language, setLanguage] = useState(useLanguage().language);
  return (
    <Localization language={language}>
      <LanguageForm value={language} onChange={setLanguage} />
    </Localization>
  );
}

function LanguageForm(props: { value: Language; onChange: (value: Language) => void }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { setLanguage } = useLanguage();
  return (
    <StackScreen
      footer={<Button label={t('common.continue')} onPress={() => setLanguage(props.value)} />}
    >
      <View style={styles.header}>
        <IconTile icon={Languages} />
        <Text role="heading" variant="section">
          {t('language.choose')}
        </Text>
      </View>
      <LanguageOptions {...props} />
    </StackScreen>
  );
}
