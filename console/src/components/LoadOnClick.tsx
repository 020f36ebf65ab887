import { cloneElement, useState, type ReactElement, type ReactNode } from 'react';
import { LazyBoundary } from './LazyBoundary';

type LoadOnClickProps = {
  button: ReactElement<{ onClick?: () => void }>;
  /** Returns a `lazy` Menu with `defaultOpened`, whose target is `button`. */
  children: (button: ReactElement) => ReactNode;
};

/** Defers a menu to the first click: Mantine's Menu would add 35 KB to the first page. */
export function LoadOnClick({ button, children }: LoadOnClickProps) {
  const [wasClicked, setWasClicked] = useState(false);
  if (!wasClicked) return cloneElement(button, { onClick: () => setWasClicked(true) });
  return <LazyBoundary fallback={button}>{children(button)}</LazyBoundary>;
}
