import { useLocation } from 'react-router';

type ReturnState = { returnPath: string };

/** The `state` of a link to a record on another page, which lets that page lead back to this one. */
export function useReturnState(): ReturnState {
  const { pathname, search } = useLocation();
  return { returnPath: pathname + search };
}

/** The page that linked here with `useReturnState`, until this page changes its query string. */
export function useReturnPath(): string | undefined {
  return (useLocation().state as ReturnState | null)?.returnPath;
}
