import { formatNumber } from '../../lib/text';
import { maxFontScales } from '../../theme';
import { Icon, Row, Text } from '../ui';
import { SYNC_PHASES } from './syncPhases';

export function SyncIndicator({ status: { phase, pendingCount } }) {
  const { label, icon, color } = SYNC_PHASES[phase];
  const showsCount = pendingCount > 0 && phase !== 'syncing';
  return (
    <Row gap="xs">
      <Icon name={icon} size="sm" color={color} />
      <Text variant="secondary" maxFontSizeMultiplier={maxFontScales.display}>
        {showsCount ? `${label} · ${formatNumber(pendingCount)} pending` : label}
      </Text>
    </Row>
  );
}
