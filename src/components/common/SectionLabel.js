import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from './AppText';

export const SectionLabel = ({ children, style }) => (
  <AppText
    role="heading"
    variant="section"
    color="secondaryText"
    style={[styles.label, style]}
  >
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  label: {
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
});
