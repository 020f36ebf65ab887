import { Anchor } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

export function SignInLink() {
  const { t } = useTranslation('auth');
  return (
    <Anchor component={Link} to="/sign-in">
      {t('signIn.back')}
    </Anchor>
  );
}
