import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACE } from '../../constants/layout';
import { AppText } from './AppText';

export const SectionLabel = ({ children, style }) => (
  <AppText
    role="heading"
    variant="section"
    color="secondaryText"
    align="left"
    style={[styles.label, style]}
  >
    {children}
  </AppText>
);

/** A SectionLabel in a list whose rows span the screen. */
export const ListHeading = ({ children }) => (
  <SectionLabel style={styles.listHeading}>{children}</SectionLabel>
);

const styles = StyleSheet.create({
  listHeading: {
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
    paddingHorizontal: SCREEN_MARGIN + SPACE.xs,
  },
  label: {
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
});
