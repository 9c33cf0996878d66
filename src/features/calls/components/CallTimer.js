import { StyleSheet, Text } from 'react-native';
import { SECOND_MS } from '../../../constants/limits';
import { useNow } from '../../../hooks/useNow';
import { formatElapsedTime } from '../../../utils/dateFormat';

/** Inline text that ticks by itself, so that the screen around it does not render again. */
export const CallTimer = ({ startedAt }) => {
  const elapsedMs = useNow(SECOND_MS) - Date.parse(startedAt);
  return (
    <Text role="timer" style={styles.timer}>
      {formatElapsedTime(Math.max(Math.floor(elapsedMs / SECOND_MS), 0))}
    </Text>
  );
};

const styles = StyleSheet.create({
  timer: { fontVariant: ['tabular-nums'] },
});
