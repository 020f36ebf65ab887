import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';

export type RowMenuItem = {
  label: string;
  icon: LucideIcon;
  onClick: () => void;
  hidden?: boolean;
  destructive?: boolean;
};

/** The actions of the table row that shows the record called `name`. */
export function RowMenu({ name, items }: { name: string; items: RowMenuItem[] }) {
  const { t } = useTranslation();
  return (
    <Menu withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <ActionIcon aria-label={`${t('actions.more')}: ${name}`} display="flex">
          <Ellipsis />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {items
          .filter(item => !item.hidden)
          .map(({ label, icon: Icon, onClick, destructive }) => (
            <Menu.Item
              key={label}
              leftSection={<Icon />}
              c={destructive ? 'var(--kz-missed-text)' : undefined}
              onClick={onClick}
            >
              {label}
            </Menu.Item>
          ))}
      </Menu.Dropdown>
    </Menu>
  );
}
