import type { Schemas } from '@klarzeit/common';
import { Anchor, Text } from '@mantine/core';
import { Pencil, Trash2, TriangleAlert } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../api/client';
import { useSites } from '../../api/lists';
import { useApiMutation } from '../../api/useApiMutation';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Column } from '../../components/DataTable';
import { notifyError, notifySuccess } from '../../components/notifications';
import { RecordTable } from '../../components/RecordTable';
import { RowMenu } from '../../components/RowMenu';
import { StatusChip } from '../../components/StatusChip';

type Client = Schemas['Client'];

type ClientTableProps = {
  clients: Client[];
  onEdit: (client: Client) => void;
  onResetFilters: () => void;
};

export function ClientTable({ clients, onEdit, onResetFilters }: ClientTableProps) {
  const { t } = useTranslation(['clients', 'common']);
  const sites = useSites().data;
  const [clientToDelete, setClientToDelete] = useState<Client | null>(null);
  const deletion = useApiMutation('sites_changed', async ({ id, name }: Client) => {
    await api.delete('/clients/{id}', { path: { id } });
    notifySuccess(t('delete.done', { name }));
  });

  function countSites(client: Client): number | undefined {
    return sites?.filter(({ clientId }) => clientId === client.id).length;
  }

  function requestDeletion(client: Client) {
    if (countSites(client)) notifyError(t('errors.client_has_sites'));
    else setClientToDelete(client);
  }

  const columns: Column<Client>[] = [
    {
      key: 'name',
      role: 'title',
      header: t('fields.name'),
      render: ({ name, reverseCharge }) => (
        <>
          <bdi>{name}</bdi>
          {reverseCharge && (
            <Text size="xs" c="dimmed" fw={400}>
              {t('fields.reverseCharge')}
            </Text>
          )}
        </>
      ),
    },
    {
      key: 'billingAddress',
      header: t('fields.billingAddress'),
      render: ({ billingAddress: { street, postalCode, city } }) =>
        street && postalCode && city ? (
          <bdi>{`${street}, ${postalCode} ${city}`}</bdi>
        ) : (
          <StatusChip tone="paused" icon={TriangleAlert}>
            {t('addressMissing')}
          </StatusChip>
        ),
    },
    { key: 'email', header: t('fields.email'), render: ({ email }) => email && <bdi>{email}</bdi> },
    {
      key: 'sites',
      header: t('common:navigation.sites'),
      numeric: true,
      render: client =>
        countSites(client) ? (
          <Anchor
            component={Link}
            to={`/sites?q=${encodeURIComponent(client.name)}`}
            p={10}
            m={-10}
          >
            {countSites(client)}
          </Anchor>
        ) : (
          countSites(client)
        ),
    },
    {
      key: 'actions',
      role: 'actions',
      header: t('common:actions.more'),
      render: client => (
        <RowMenu
          name={client.name}
          items={[
            { label: t('common:actions.edit'), icon: Pencil, onClick: () => onEdit(client) },
            {
              label: t('common:actions.delete'),
              icon: Trash2,
              destructive: true,
              onClick: () => requestDeletion(client),
            },
          ]}
        />
      ),
    },
  ];

  return (
    <>
      <RecordTable
        label={t('common:navigation.clients')}
        columns={columns}
        rows={clients}
        getRowKey={({ id }) => id}
        onRowClick={onEdit}
        onResetFilters={onResetFilters}
      />
      {clientToDelete && (
        <ConfirmDialog
          title={t('delete.title', { name: clientToDelete.name })}
          confirmLabel={t('common:actions.delete')}
          destructive
          namespace="clients"
          onConfirm={() => deletion.mutateAsync(clientToDelete)}
          onClose={() => setClientToDelete(null)}
        >
          {t('delete.message')}
        </ConfirmDialog>
      )}
    </>
  );
}
