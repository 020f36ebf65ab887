import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/PageHeader';

export function CompanyPage() {
  const { t } = useTranslation();
  return <PageHeader title={t('navigation.company')} />;
}
