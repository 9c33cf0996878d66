import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { Touchable } from '../../../components/common/Touchable';
import { SPACE } from '../../../constants/layout';
import { useCaller } from '../../../hooks/useCaller';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { describeRingingProfiles } from '../../../screening/profiles';
import { useDialStore, useSystemStore } from '../../../store/StoreProvider';
import { formatNumberLabel, shortenName } from '../../../utils/text';

const LABEL_ICONS = {
  mobile: 'cellphone',
  work: 'briefcase-outline',
  home: 'home-outline',
};

/** `tag` is the tag on screen. A number that another contact shares can ring differently. */
export const NumberRow = ({ number: { raw, label }, tag }) => {
  const { isNarrow } = useCompactLayout();
  const caller = useCaller(raw);
  const dialNumber = useDialStore(state => state.dialNumber);
  const composeMessage = useSystemStore(state => state.composeMessage);
  const copyNumber = useSystemStore(state => state.copyNumber);
  const text = caller.getFormattedNumber() || raw;

  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <Touchable
          aria-label={`Copy ${text}`}
          onPress={() => copyNumber(raw)}
          style={styles.copyButton}
        >
          {!isNarrow && (
            <IconTile
              icon={LABEL_ICONS[label.toLowerCase()] ?? 'phone-outline'}
            />
          )}
          <View style={styles.text}>
            <AppText variant="rowTitle">{text}</AppText>
            <View style={styles.label}>
              <AppText
                variant="secondary"
                color="secondaryText"
                style={styles.labelText}
              >
                {formatNumberLabel(label)}
              </AppText>
              <AppIcon name="content-copy" size={13} color="secondaryText" />
            </View>
            {caller.canBeTagged && caller.tag !== tag && (
              <AppText variant="secondary" color="warning">
                {`Shared with ${shortenName(caller.title)}. ${describeRingingProfiles(caller.tag)}.`}
              </AppText>
            )}
          </View>
        </Touchable>
      </View>
      <IconButton
        tone="plain"
        icon="message-text-outline"
        label={`Message ${text}`}
        onPress={() => composeMessage(raw)}
      />
      <IconButton
        tone="call"
        icon="phone"
        label={`Call ${text}`}
        onPress={() => dialNumber(raw)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.md },
  details: { flex: 1 },
  copyButton: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1, gap: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  labelText: { flexShrink: 1 },
});
