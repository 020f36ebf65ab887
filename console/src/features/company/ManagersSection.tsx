import type { Schemas } from '@klarzeit/common';
import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { Check, UserPlus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useSession } from '../../api/session';
import { useApiMutation } from '../../api/useApiMutation';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { LoadingSkeleton } from '../../components/LoadingSkeleton';
import { PersonLabel } from '../../components/PersonLabel';
import { QueryState } from '../../components/QueryState';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';
import { InviteManagerModal } from './InviteManagerModal';
import { SettingsGroup } from './SettingsGroup';

type PersonRowProps = { name: string; detail: string; children: ReactNode };

function PersonRow({ name, detail, children }: PersonRowProps) {
  return (
    <Group role="group" aria-label={name} justify="space-between" wrap="nowrap" mih={40}>
      <PersonLabel name={name} detail={detail} />
      <div style={{ flex: 'none' }}>{children}</div>
    </Group>
  );
}

export function ManagersSection() {
  const { t } = useTranslation(['company', 'common']);
  const { formatDateTime } = useFormatter();
  const signedInManagerId = useSession().manager.id;
  const managersQuery = useQuery({ queryKey: ['managers'], queryFn: () => api.get('/managers') });
  const [isInviting, inviteModal] = useDisclosure();
  const [managerToRemove, setManagerToRemove] = useState<Schemas['Manager'] | null>(null);
  const [invitationToRevoke, setInvitationToRevoke] = useState<Schemas['Invitation'] | null>(null);
  const removal = useApiMutation('company_changed', (id: string) =>
    api.delete('/managers/{id}', { path: { id } }),
  );
  const revocation = useApiMutation('company_changed', (id: string) =>
    api.delete('/invitations/{id}', { path: { id } }),
  );

  const renderManager = (manager: Schemas['Manager']) => (
    <PersonRow key={manager.id} name={manager.displayName} detail={manager.email}>
      {manager.id === signedInManagerId ? (
        <StatusChip tone="done" icon={Check}>
          {t('managers.you')}
        </StatusChip>
      ) : (
        <Button variant="subtle" color="red" onClick={() => setManagerToRemove(manager)}>
          {t('common:actions.remove')}
        </Button>
      )}
    </PersonRow>
  );

  const renderInvitation = (invitation: Schemas['Invitation']) => (
    <PersonRow
      key={invitation.id}
      name={invitation.email}
      detail={t('managers.invitedUntil', { date: formatDateTime(invitation.expiresAt) })}
    >
      <Button variant="subtle" color="red" onClick={() => setInvitationToRevoke(invitation)}>
        {t('managers.revoke')}
      </Button>
    </PersonRow>
  );

  return (
    <SettingsGroup title={t('sections.managers')} description={t('managers.description')}>
      <QueryState query={managersQuery} skeleton={<LoadingSkeleton rowCount={2} />}>
        {({ items, invitations }) => [
          ...items.map(renderManager),
          ...invitations.map(renderInvitation),
        ]}
      </QueryState>
      <Button me="auto" leftSection={<UserPlus />} onClick={inviteModal.open}>
        {t('managers.invite')}
      </Button>
      {isInviting && <InviteManagerModal onClose={inviteModal.close} />}
      {managerToRemove && (
        <ConfirmDialog
          title={t('managers.removeTitle', { name: managerToRemove.displayName })}
          confirmLabel={t('common:actions.remove')}
          destructive
          namespace="company"
          onConfirm={() => removal.mutateAsync(managerToRemove.id)}
          onClose={() => setManagerToRemove(null)}
        >
          {t('managers.removeMessage')}
        </ConfirmDialog>
      )}
      {invitationToRevoke && (
        <ConfirmDialog
          title={t('managers.revokeTitle')}
          confirmLabel={t('managers.revoke')}
          destructive
          onConfirm={() => revocation.mutateAsync(invitationToRevoke.id)}
          onClose={() => setInvitationToRevoke(null)}
        >
          {t('managers.revokeMessage', { email: invitationToRevoke.email })}
        </ConfirmDialog>
      )}
    </SettingsGroup>
  );
}
