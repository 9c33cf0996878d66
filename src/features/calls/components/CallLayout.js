import { ErrorBoundary } from 'react-error-boundary';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradientFill } from '../../../components/common/GradientFill';
import { CALL_GRADIENT } from '../../../constants/colors';
import { RADIUS, SCREEN_MARGIN, SPACE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { getDisplayedNumber } from '../callView';
import { CallerName } from './CallerName';
import { OtherCallBanner } from './OtherCallBanner';

const GRADIENT_START = { x: 0.3, y: 0 };
const GRADIENT_END = { x: 0.7, y: 0.85 };

/**
 * The gradient with the other calls and `children`, over the control `panel`.
 * The upper part scrolls and has its own error boundary, so that the controls
 * stay on screen whatever a caller's name or photo does.
 */
export const CallLayout = ({
  call,
  otherCalls,
  leadingButton,
  panel,
  children,
}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isShort } = useCompactLayout();
  const panelPadding = isShort ? SPACE.md : SPACE.xxl;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <GradientFill
        colors={CALL_GRADIENT}
        start={GRADIENT_START}
        end={GRADIENT_END}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorBoundary
          resetKeys={[call.id]}
          fallback={
            <CallerName
              title={getDisplayedNumber(call) || 'Call'}
              details={[]}
            />
          }
        >
          <View style={styles.topBar}>
            {leadingButton}
            <View style={styles.otherCalls}>
              {otherCalls.map(otherCall => (
                <OtherCallBanner key={otherCall.id} call={otherCall} />
              ))}
            </View>
          </View>
          <View style={[styles.caller, isShort && styles.shortCaller]}>
            {children}
          </View>
        </ErrorBoundary>
      </ScrollView>
      <View
        style={[
          styles.panel,
          {
            backgroundColor: colors.surface,
            paddingTop: panelPadding + SPACE.xs,
            paddingBottom: panelPadding + insets.bottom,
          },
        ]}
      >
        {panel}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACE.md,
  },
  topBar: { flexDirection: 'row', gap: SPACE.sm },
  otherCalls: { flex: 1, gap: SPACE.sm },
  caller: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xxl,
  },
  shortCaller: { gap: SPACE.sm, paddingTop: SPACE.xs, paddingBottom: 0 },
  panel: {
    paddingHorizontal: SPACE.md,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
});
