import { Button } from '@mantine/core';
import { Printer } from 'lucide-react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { Dialog, DialogFooter } from '../../components/Dialog';
import { NavigationLock } from '../../components/NavigationLock';
import { Notice } from '../../components/Notice';
import { CodeCard, type CodeCardProps } from './CodeCard';
import classes from './CodeCard.module.css';

type CodeCardsDialogProps = { cards: CodeCardProps[]; onClose: () => void };

/** The only display of the codes, so Escape, a click outside and Back don't close it. */
export function CodeCardsDialog({ cards, onClose }: CodeCardsDialogProps) {
  const { t } = useTranslation(['staff', 'common']);
  const cardElements = cards.map(card => <CodeCard key={card.employee.id} {...card} />);
  return (
    <Dialog
      title={t('cards.title')}
      size={cards.length > 1 ? 780 : 420}
      closable={false}
      onClose={onClose}
    >
      <NavigationLock />
      <Notice tone="planned" mb="md">
        {t('cards.shownOnce')}
      </Notice>
      <div className={classes.previewGrid}>{cardElements}</div>
      <DialogFooter>
        <Button variant="default" onClick={onClose}>
          {t('common:actions.close')}
        </Button>
        <Button leftSection={<Printer />} onClick={() => window.print()} data-autofocus>
          {t('common:actions.print')}
        </Button>
      </DialogFooter>
      {createPortal(<div className={classes.printSheet}>{cardElements}</div>, document.body)}
    </Dialog>
  );
}
