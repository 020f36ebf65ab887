import { ActionIcon, Button, Tooltip } from '@mantine/core';
import { CalendarX, Copy, Plus, type LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/PageHeader';
import { WeekPicker } from '../../components/PeriodPicker';
import { SearchInput } from '../../components/SearchInput';
import { useIsPhone } from '../../hooks/useIsPhone';
import type { OpenDialog } from './planDialog';

type HeaderActionProps = {
  label: string;
  icon: LucideIcon;
  variant: 'default' | 'filled';
  iconOnly?: boolean;
  onClick: () => void;
};

function HeaderAction({ label, icon: Icon, iconOnly, ...buttonProps }: HeaderActionProps) {
  const isPhone = useIsPhone();
  if (!iconOnly && !isPhone) {
    return (
      <Button leftSection={<Icon />} {...buttonProps}>
        {label}
      </Button>
    );
  }
  return (
    <Tooltip label={label}>
      <ActionIcon aria-label={label} color="green" size={isPhone ? 44 : 36} {...buttonProps}>
        <Icon />
      </ActionIcon>
    </Tooltip>
  );
}

type PlanHeaderProps = {
  weekStart: string;
  defaultDate: string;
  search: string;
  onWeekChange: (weekStart: string) => void;
  onSearchChange: (search: string) => void;
  openDialog: OpenDialog;
};

export function PlanHeader(props: PlanHeaderProps) {
  const { weekStart, defaultDate: date, openDialog } = props;
  const { t } = useTranslation(['plan', 'common']);
  return (
    <PageHeader
      title={t('common:navigation.plan')}
      controls={<WeekPicker value={weekStart} onChange={props.onWeekChange} />}
      actions={
        <>
          <SearchInput
            w={{ base: 'calc(100vw - 190px)', sm: 190 }}
            placeholder={t('search')}
            value={props.search}
            onChange={props.onSearchChange}
          />
          <HeaderAction
            label={t('absence.record')}
            icon={CalendarX}
            variant="default"
            iconOnly
            onClick={() => openDialog({ type: 'newAbsence', date })}
          />
          <HeaderAction
            label={t('copy.action')}
            icon={Copy}
            variant="default"
            onClick={() => openDialog({ type: 'copyWeek', weekStart })}
          />
          <HeaderAction
            label={t('form.newTitle')}
            icon={Plus}
            variant="filled"
            onClick={() => openDialog({ type: 'newAssignment', date })}
          />
        </>
      }
    />
  );
}
