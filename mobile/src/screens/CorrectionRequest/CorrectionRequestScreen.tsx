import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useAssignment } from '../../hooks';
import type { AppStackParams } from '../../navigation/params';
import { AssignmentPlaceholder } from '../Assignment/AssignmentPlaceholder';
import { CorrectionRequestForm } from './CorrectionRequestForm';

type Props = NativeStackScreenProps<AppStackParams, 'CorrectionRequest'>;

export function CorrectionRequestScreen({ route }: Props) {
  const { viewId, reasons } = route.params;
  const query = useAssignment(viewId);
  const [initialReason] = reasons;
  return query.data && initialReason ? (
    <CorrectionRequestForm view={query.data} reasons={reasons} initialReason={initialReason} />
  ) : (
    <AssignmentPlaceholder query={query} />
  );
}
