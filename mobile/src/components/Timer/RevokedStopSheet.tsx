import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenAssignment } from '../../hooks';
import { isAnySheetOpen } from '../Sheet/Sheet';
import { getOpenTimeEntry } from './openTimeEntry';
import { StopSheet } from './StopSheet';

/** Offers Stop after a revocation, because the phone signs out only once no entry is open. */
export function RevokedStopSheet() {
  const { t } = useTranslation();
  const timeEntry = getOpenTimeEntry(useOpenAssignment().data);
  const [isOpen, setIsOpen] = useState(() => !isAnySheetOpen());
  return (
    timeEntry && (
      <StopSheet
        timeEntry={timeEntry}
        warning={t('timer.revoked')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    )
  );
}
