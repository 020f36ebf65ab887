import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CorrectionRequest } from '../../hooks';
import { isolateUserText } from '../../i18n/bidi';
import { useFormat } from '../../i18n/useFormat';
import { spacing, useTheme } from '../../theme';
import { Card } from '../Card/Card';
import { Chip } from '../Chip/Chip';
import { CircleCheck, CircleX, CloudUpload, Hourglass, MessageSquareText } from '../Icon/icons';
import { IconTile } from '../Icon/IconTile';
import { Text } from '../Text/Text';

const statusChips = {
  unsent: { icon: CloudUpload, tone: 'running', labelKey: 'hours.unsent' },
  pending: { icon: Hourglass, tone: 'paused', labelKey: 'correction.statuses.pending' },
  rejected: { icon: Hourglass, tone: 'paused', labelKey: 'hours.rejected' },
  accepted: { icon: CircleCheck, tone: 'done', labelKey: 'correction.statuses.accepted' },
  declined: { icon: CircleX, tone: 'missed', labelKey: 'correction.statuses.declined' },
} as const;

/** The times that the cleaner proposed, and the manager's answer. */
export function CorrectionRequestCard({ request }: { request: CorrectionRequest }) {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const { formatTimeRange } = useFormat();
  const { icon, tone, labelKey } = statusChips[request.isUnsent ? 'unsent' : request.status];
  return (
    <Card style={styles.card}>
      <IconTile icon={MessageSquareText} tone="planned" />
      <View accessible style={styles.texts}>
        <Text variant="strong">{t(`correction.reasons.${request.reason}`)}</Text>
        <Text variant="meta" content="user" isSecondary numberOfLines={2}>
          {request.site.name}
        </Text>
        <Text variant="label" content="numeric">
          {formatTimeRange(request.startedAt, request.stoppedAt)}
        </Text>
        <Chip icon={icon} tone={tone} label={t(labelKey)} />
        {request.declineReason !== null && (
          <Text variant="meta">
            {t('hours.reason', { reason: isolateUserText(request.declineReason, direction) })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
