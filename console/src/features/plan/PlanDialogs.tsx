import type { Dispatch, SetStateAction } from 'react';
import { AssignmentModal } from './assignment/AssignmentModal';
import { CopyWeekDialog } from './CopyWeekDialog';
import { AbsenceModal } from './cover/AbsenceModal';
import { CoverDialog } from './cover/CoverDialog';
import type { PlanDialog } from './planDialog';
import type { Assignment } from './schedule';

type PlanDialogsProps = {
  dialog: PlanDialog | null;
  setDialog: Dispatch<SetStateAction<PlanDialog | null>>;
  /** The page's current assignments, from which a stale edit learns what changed. */
  assignments: Assignment[];
};

export function PlanDialogs({ dialog, setDialog, assignments }: PlanDialogsProps) {
  // A dialog that has opened its successor must not close that one.
  const onClose = () => setDialog(current => (current === dialog ? null : current));
  const handlers = { onClose, openDialog: setDialog };
  switch (dialog?.type) {
    case 'newAssignment':
      return <AssignmentModal defaults={dialog} {...handlers} />;
    case 'assignment': {
      const { assignment } = dialog;
      const latest = assignments.find(({ id }) => id === assignment.id);
      return <AssignmentModal defaults={assignment} {...{ assignment, latest }} {...handlers} />;
    }
    case 'newAbsence':
      return <AbsenceModal defaults={dialog} {...handlers} />;
    case 'absence':
      return <AbsenceModal absence={dialog.absence} {...handlers} />;
    case 'cover':
      return <CoverDialog {...dialog} onClose={onClose} />;
    case 'copyWeek':
      return <CopyWeekDialog weekStart={dialog.weekStart} onClose={onClose} />;
    default:
      return null;
  }
}
