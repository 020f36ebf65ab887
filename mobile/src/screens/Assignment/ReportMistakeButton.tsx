import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { PencilLine } from '../../components/Icon/icons';
import { getTimeEntryId, type CorrectionTarget } from '../../hooks';

export function ReportMistakeButton({ target }: { target: CorrectionTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { viewId, reasons } = target;
  if (reasons.length === 0) return null;
  return (
    <Button
      label={t('correction.title')}
      icon={PencilLine}
      variant="secondary"
      isCompact
      onPress={() =>
        navigation.navigate('CorrectionRequest', {
          viewId,
          timeEntryId: getTimeEntryId(target),
          reasons,
        })
      }
    />
  );
}
