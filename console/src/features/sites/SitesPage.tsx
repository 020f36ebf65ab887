import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/PageHeader';

export function SitesPage() {
  const { t } = useTranslation();
  return <PageHeader title={t('navigation.sites')} />;
}
