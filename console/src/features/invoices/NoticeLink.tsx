import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useReturnState } from '../../hooks/useReturnPath';

/** The action of a Notice, in the notice's colour. */
export function NoticeLink({ to, children }: { to: string; children: ReactNode }) {
  const returnState = useReturnState();
  return (
    <Anchor component={Link} to={to} state={returnState} c="inherit" underline="always">
      {children}
    </Anchor>
  );
}
