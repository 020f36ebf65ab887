import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

/** The action of a Notice, in the notice's colour. */
export function NoticeLink({ to, children }: { to: string; children: ReactNode }) {
  return (
    <Anchor component={Link} to={to} c="inherit" underline="always">
      {children}
    </Anchor>
  );
}
