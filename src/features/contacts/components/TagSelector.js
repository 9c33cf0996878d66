import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { TAG_APPEARANCE } from '../../../constants/appearance';
import { SPACE } from '../../../constants/layout';
import { describeRingingProfiles } from '../../../screening/profiles';
import { useDataStore } from '../../../store/StoreProvider';

/** Chooses among `tags`, and says in which profiles the chosen one rings. */
export const TagSelector = ({
  tags = Object.keys(TAG_APPEARANCE),
  value,
  onChange,
}) => {
  const hasBypass = useDataStore(state => state.settings.emergencyBypass);
  return (
    <View style={styles.selector}>
      <SegmentedControl
        label="Tag"
        options={tags.map(tag => ({ ...TAG_APPEARANCE[tag], value: tag }))}
        value={value}
        onChange={onChange}
      />
      <AppText
        accessibilityLiveRegion="polite"
        variant="secondary"
        color="secondaryText"
        align="center"
      >
        {describeRingingProfiles(value)}
        {hasBypass &&
          value === 'untagged' &&
          ', or through the emergency bypass'}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  selector: { gap: SPACE.sm },
});
