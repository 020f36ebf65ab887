import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/PageHeader';

export function ClientsPage() {
  const { t } = useTranslation();
  return <PageHeader title={t('navigation.clients')} />;
}
