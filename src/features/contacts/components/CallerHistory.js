import { AppText } from '../../../components/common/AppText';
import { RowGroup } from '../../../components/common/Card';
import { PillButton } from '../../../components/common/PillButton';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { TileRow } from '../../../components/common/TileRow';
import { CALL_KIND_APPEARANCE } from '../../../constants/appearance';
import { useNow } from '../../../hooks/useNow';
import { useSimLabel } from '../../../hooks/useSimLabel';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import {
  describeCallKind,
  describeDecision,
} from '../../../screening/decisionText';
import { useCallLogStore } from '../../../store/StoreProvider';
import { formatDuration } from '../../../utils/dateFormat';
import { useCallerHistory } from '../useCallerHistory';

const CallHistoryRow = ({ row, now }) => {
  const simLabel = useSimLabel(row.simSlot);
  const time = useTimeFormat().formatDayAndTime(row.time, now);
  const lines = [
    simLabel ? `${time} · ${simLabel}` : time,
    row.event && describeDecision(row.event),
  ];
  return (
    <TileRow
      accessible
      hasWideControl
      icon={CALL_KIND_APPEARANCE[row.kind].icon}
      title={describeCallKind(row)}
      subtitle={lines.filter(Boolean).join('\n')}
    >
      {row.durationSec > 0 && (
        <AppText
          variant="secondary"
          color="secondaryText"
          maxFontSizeMultiplier={1.3}
        >
          {formatDuration(row.durationSec)}
        </AppText>
      )}
    </TileRow>
  );
};

export const CallerHistory = ({ numbers }) => {
  const now = useNow();
  const reloadLog = useCallLogStore(state => state.invalidateCallLog);
  const { rows, status, hasMoreRows, showMoreRows } = useCallerHistory(numbers);
  if (status === 'loading') {
    return null;
  }
  return (
    <>
      <SectionLabel>Recent calls</SectionLabel>
      <RowGroup>
        {status === 'failed' && (
          <TileRow
            icon="alert-circle-outline"
            title="Couldn’t read your call log"
            subtitle="Tap to try again"
            onPress={reloadLog}
          />
        )}
        {status === 'loaded' && rows.length === 0 && (
          <TileRow
            icon="phone-clock"
            title="No calls yet"
            titleColor="secondaryText"
          />
        )}
        {rows.map(row => (
          <CallHistoryRow key={row.key} row={row} now={now} />
        ))}
        {hasMoreRows && (
          <PillButton
            isSmall
            tone="text"
            label="Show more"
            onPress={showMoreRows}
          />
        )}
      </RowGroup>
    </>
  );
};
