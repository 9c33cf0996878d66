import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SIZE, SPACE } from '../../constants/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The title of a tab; `children` are its buttons. */
export const TabHeader = ({ title, children }) => (
  <View style={styles.header}>
    <AppText
      role="heading"
      variant="screenTitle"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={styles.title}
    >
      {title}
    </AppText>
    {children}
  </View>
);

/** The back button and title of a pushed screen; `children` is at most one button. */
export const StackHeader = ({ title, children }) => {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label="Back"
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title && (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.buttonSlot}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.touchTarget + 2 * SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flex: 1 },
  buttonSlot: { width: SIZE.touchTarget },
});
