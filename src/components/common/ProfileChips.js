import { StyleSheet, View } from 'react-native';
import { PROFILE_ICONS } from '../../constants/appearance';
import { SPACE } from '../../constants/layout';
import { PROFILE_IDS, PROFILES } from '../../screening/profiles';
import { ChoiceChip } from './ChoiceChip';

export const ProfileChips = ({ value, note, onChange }) => (
  <View
    collapsable={false}
    role="radiogroup"
    aria-label="Profile"
    style={styles.chips}
  >
    {PROFILE_IDS.map(profileId => (
      <ChoiceChip
        key={profileId}
        icon={PROFILE_ICONS[profileId]}
        label={PROFILES[profileId].name}
        note={note}
        isSelected={profileId === value}
        onPress={() => onChange(profileId)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
});
