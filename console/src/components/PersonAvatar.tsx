import { Center } from '@mantine/core';

function getInitials(name: string): string {
  const initials = name.match(/(?<=^|\s)[\p{Letter}\p{Number}]/gu) ?? [];
  // The zero-width non-joiner keeps two Arabic initials from forming a word.
  const separator = /\p{Script=Arabic}/u.test(name) ? '\u200c' : '';
  return [initials[0], initials.slice(1).at(-1)].join(separator).toUpperCase();
}

export function PersonAvatar({ name, size = 30 }: { name: string; size?: number }) {
  return (
    <Center
      component="span"
      aria-hidden
      flex="none"
      w={size}
      h={size}
      bdrs="50%"
      bg="var(--kz-done-fill)"
      c="var(--kz-done-text)"
      fz={Math.round(size * 0.38)}
      fw={700}
    >
      {getInitials(name)}
    </Center>
  );
}
