import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getTimeEntryId, type CorrectionTarget } from '../../hooks';
import { Button } from '../Button/Button';
import { PencilLine } from '../Icon/icons';

type Props = { target: CorrectionTarget; label?: string };

export function ReportMistakeButton({ target, label }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { viewId, reasons } = target;
  if (reasons.length === 0) return null;
  return (
    <Button
      label={label ?? t('correction.title')}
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
