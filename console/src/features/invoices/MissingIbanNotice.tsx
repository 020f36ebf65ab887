import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NoticeLink } from '../../components/noticeActions';

export function MissingIbanNotice() {
  const { t } = useTranslation(['invoices', 'common']);
  return (
    <Notice
      tone="planned"
      action={<NoticeLink to="/company?field=iban">{t('common:actions.edit')}</NoticeLink>}
    >
      {t('warnings.noIban')}
    </Notice>
  );
}
