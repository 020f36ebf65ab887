import { useTranslation } from 'react-i18next';
import { Dialog } from '../components/Dialog';
import { Navigation } from './Navigation';

export default function NavigationDrawer({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('navigation.title')} layout="drawer" size={296} onClose={onClose}>
      <Navigation onNavigate={onClose} />
    </Dialog>
  );
}
