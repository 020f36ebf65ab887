import { Popover, Skeleton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { lazy, type ReactElement } from 'react';
import type { CalendarProps } from './Calendar';
import { LazyBoundary } from './LazyBoundary';

const Calendar = lazy(() => import('./Calendar'));

type CalendarPopoverProps = CalendarProps & {
  renderTarget: (togglePopover: () => void) => ReactElement;
};

export function CalendarPopover({ renderTarget, onChange, ...props }: CalendarPopoverProps) {
  const [isOpen, { toggle, close }] = useDisclosure();

  function handleChange(date: string) {
    onChange(date);
    close();
  }

  return (
    <Popover opened={isOpen} onDismiss={close} trapFocus returnFocus>
      <Popover.Target>{renderTarget(toggle)}</Popover.Target>
      <Popover.Dropdown
        p="xs"
        // Keeps Escape from closing an enclosing dialog as well.
        onFocus={event => event.target.setAttribute('data-mantine-stop-propagation', 'true')}
      >
        <LazyBoundary fallback={<Skeleton w={260} h={260} />}>
          <Calendar {...props} onChange={handleChange} />
        </LazyBoundary>
      </Popover.Dropdown>
    </Popover>
  );
}
