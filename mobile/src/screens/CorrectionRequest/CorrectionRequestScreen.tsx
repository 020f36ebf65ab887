import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { findCorrectionTarget, useAssignment } from '../../hooks';
import type { AppStackParams } from '../../navigation/params';
import { AssignmentPlaceholder } from '../Assignment/AssignmentPlaceholder';
import { CorrectionRequestForm } from './CorrectionRequestForm';

type Props = NativeStackScreenProps<AppStackParams, 'CorrectionRequest'>;

export function CorrectionRequestScreen({ route }: Props) {
  const { viewId, timeEntryId, reasons } = route.params;
  const query = useAssignment(viewId);
  const view = query.data;
  const target = view && findCorrectionTarget(view.correctionTargets, timeEntryId);
  const [initialReason] = reasons;
  return target && initialReason ? (
    <CorrectionRequestForm
      date={view.date}
      target={target}
      reasons={reasons}
      initialReason={initialReason}
    />
  ) : (
    <AssignmentPlaceholder query={query} />
  );
}
