import { View } from 'react-native';
import { Text } from '../../components/Text/Text';
import type { Instant } from '../../hooks';
import { useFormat } from '../../i18n/useFormat';

type Props = { startsAt: Instant | null; endsAt: Instant | null };

/** The start above the end, at the start of a list row. */
export function TimeColumn({ startsAt, endsAt }: Props) {
  const { formatTime } = useFormat();
  const formatCell = (instant: Instant | null) => (instant === null ? '…' : formatTime(instant));
  return (
    <View>
      <Text variant="strong" content="numeric">
        {formatCell(startsAt)}
      </Text>
      <Text variant="meta" content="numeric" isSecondary>
        {formatCell(endsAt)}
      </Text>
    </View>
  );
}
