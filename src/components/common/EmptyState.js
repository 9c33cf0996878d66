import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACE } from '../../constants/layout';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { ConcentricCircles } from './ConcentricCircles';
import { PillButton } from './PillButton';

/**
 * Fills the space of a list that is empty, loading, unavailable or failed.
 * `action` is `{ label, onPress }`; `children` follow it.
 */
export const EmptyState = ({
  icon,
  title,
  message,
  action,
  isLoading = false,
  children,
}) => {
  const { isShort } = useCompactLayout();
  const circleSize = isShort ? 96 : 168;
  return (
    <ScrollView
      contentContainerStyle={[styles.content, isShort && styles.shortContent]}
      keyboardShouldPersistTaps="handled"
    >
      <ConcentricCircles size={circleSize}>
        {isLoading ? (
          <ActivityIndicator size={circleSize / 3} aria-label={title} />
        ) : (
          <AppIcon name={icon} size={circleSize / 3} />
        )}
      </ConcentricCircles>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message && (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <PillButton {...action} />}
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxl,
    padding: SPACE.xl,
  },
  shortContent: { gap: SPACE.md, paddingVertical: SPACE.md },
  text: { gap: SPACE.sm, maxWidth: 320 },
});
