import { Modal, type ModalProps } from '@mantine/core';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useIsPhone } from '../hooks/useIsPhone';
import classes from './Dialog.module.css';

type DialogProps = {
  title: ReactNode;
  onClose: () => void;
  size?: ModalProps['size'];
  /**
   * `panel` docks the dialog at the end of the screen and `drawer` at its start. `drawer` and
   * `compact` keep their size on phones.
   */
  layout?: 'default' | 'panel' | 'drawer' | 'compact';
  /** False removes the close button, and ignores Escape and clicks outside. */
  closable?: boolean;
  children: ReactNode;
};

/** Lets a dialog suspend the focus trap and Escape key of the dialog that renders it. */
const SetCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

/** A modal that is open while it is mounted, and full-screen on phones. */
export function Dialog(props: DialogProps) {
  const { title, onClose, size = 520, layout = 'default', closable = true, children } = props;
  const isPhone = useIsPhone();
  const setParentCovered = use(SetCoveredContext);
  const [isCovered, setIsCovered] = useState(false);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => {
    setParentCovered?.(true);
    return () => {
      setParentCovered?.(false);
      opener?.focus();
    };
  }, [opener, setParentCovered]);

  return (
    <Modal
      opened
      title={title}
      onClose={onClose}
      size={size}
      fullScreen={isPhone && (layout === 'default' || layout === 'panel')}
      closeOnEscape={closable && !isCovered}
      closeOnClickOutside={closable}
      withCloseButton={closable}
      trapFocus={!isCovered}
      returnFocus={false}
      data-layout={layout}
      classNames={{
        root: classes.root,
        inner: classes.inner,
        content: classes.content,
        header: classes.header,
        body: classes.body,
      }}
    >
      <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
    </Modal>
  );
}

/** The last child of a Dialog: its buttons, which stay in view while the content scrolls. */
export function DialogFooter({ children }: { children: ReactNode }) {
  return <div className={classes.footer}>{children}</div>;
}
