import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { PillButton } from '../../../components/common/PillButton';
import { PROFILE_ICONS } from '../../../constants/appearance';
import { RADIUS, SIZE, SPACE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { PROFILES } from '../../../screening/profiles';
import { useDataStore } from '../../../store/StoreProvider';
import { describeNextChange, describeSource } from '../profileStatusText';
import { EndTimeSheet } from './EndTimeSheet';
import { ProfileBackdrop } from './ProfileBackdrop';

const getCardText = (status, isScreeningActive, hasBypass) => {
  if (!isScreeningActive) {
    return { label: 'Not active', summary: 'Every call rings for now.' };
  }
  if (status.source === 'emergency') {
    return {
      label: 'After your emergency call',
      summary:
        'Every call rings for 2 hours, so that help can call you back. Choose a profile to end this.',
    };
  }
  const { summary, permitsBypass } = PROFILES[status.profile];
  return {
    label: 'Active profile',
    summary:
      hasBypass && permitsBypass
        ? `${summary} An untagged number rings if it calls twice.`
        : summary,
  };
};

/** `status` is the result of `useProfileStatus`. */
export const ProfileCard = ({ status, isScreeningActive }) => {
  const colors = useColors();
  const { isNarrow } = useCompactLayout();
  const { formatInlineTime } = useTimeFormat();
  const hasBypass = useDataStore(state => state.settings.emergencyBypass);
  const [isSheetVisible, setSheetVisible] = useState(false);
  const { label, summary } = getCardText(status, isScreeningActive, hasBypass);
  const nextChangeText = describeNextChange(status, formatInlineTime);

  return (
    <View style={styles.card}>
      <ProfileBackdrop profile={isScreeningActive ? status.profile : null} />
      <View style={styles.top}>
        <View style={styles.titles}>
          <AppText variant="section" color="onAccent">
            {label}
          </AppText>
          <AppText
            role="heading"
            accessibilityLiveRegion="polite"
            variant={isNarrow ? 'figure' : 'display'}
            color="onAccent"
            maxFontSizeMultiplier={1.3}
          >
            {PROFILES[status.profile].name}
          </AppText>
        </View>
        <View style={[styles.icon, { backgroundColor: colors.overlay }]}>
          <AppIcon
            name={PROFILE_ICONS[status.profile]}
            size={28}
            color="onAccent"
          />
        </View>
      </View>
      <AppText color="onAccent">{summary}</AppText>
      <View style={styles.footer}>
        <View>
          <AppText variant="secondary" color="onAccent">
            {describeSource(status, formatInlineTime)}
          </AppText>
          {nextChangeText && (
            <AppText variant="label" color="onAccent">
              {nextChangeText}
            </AppText>
          )}
        </View>
        {status.canSetEnd && (
          <PillButton
            isSmall
            tone="overlay"
            icon="timer-outline"
            label={
              status.source === 'timed'
                ? `Until ${formatInlineTime(status.endsAt, status.now)}`
                : 'Set end time'
            }
            onPress={() => setSheetVisible(true)}
          />
        )}
      </View>
      <EndTimeSheet
        status={status}
        isVisible={isSheetVisible && status.canSetEnd}
        onClose={() => setSheetVisible(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: SPACE.xs,
    padding: SPACE.xl,
    paddingBottom: SPACE.md,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  top: { flexDirection: 'row', gap: SPACE.sm },
  titles: { flex: 1, gap: 2 },
  icon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
  },
  footer: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
    marginTop: SPACE.xs,
  },
});
