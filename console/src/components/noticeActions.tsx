import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useReturnState } from '../hooks/useReturnPath';

const styleProps = { c: 'inherit', underline: 'always' } as const;

/** A link in a Notice, from whose target the user can return. */
export function NoticeLink({ to, children }: { to: string; children: ReactNode }) {
  const returnState = useReturnState();
  return (
    <Anchor component={Link} to={to} state={returnState} {...styleProps}>
      {children}
    </Anchor>
  );
}

type NoticeButtonProps = { disabled?: boolean; onClick: () => void; children: ReactNode };

/** Its padding makes a 44 px target, and its margin keeps the notice from growing. */
export function NoticeButton(props: NoticeButtonProps) {
  return <Anchor component="button" type="button" py={12} my={-12} {...styleProps} {...props} />;
}
