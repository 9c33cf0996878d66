import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { SPACE } from '../../../constants/layout';
import { useDataStore } from '../../../store/StoreProvider';

/** Chooses the value of one setting among `options`. */
export const ChoiceSection = ({ title, settingName, options }) => {
  const value = useDataStore(state => state.settings[settingName]);
  const updateSettings = useDataStore(state => state.updateSettings);
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.card}>
        <SegmentedControl
          label={title}
          options={options}
          value={value}
          onChange={choice => updateSettings({ [settingName]: choice })}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACE.sm },
});
