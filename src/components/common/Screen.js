import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';

/** The root of a screen. `isGrouped` selects the background for cards. */
export const Screen = ({ isGrouped = false, children }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: isGrouped
            ? colors.groupedBackground
            : colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {children}
    </View>
  );
};

/** Scrolling content within the screen margins. `hasBottomInset` is for screens without the tab bar. */
export const ScreenContent = ({ hasBottomInset = false, style, children }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: SPACE.xl + (hasBottomInset ? bottom : 0) },
        style,
      ]}
    >
      {children}
    </ScrollView>
  );
};

/** Holds a pushed screen's main button below its content, clear of the navigation bar. */
export const ScreenFooter = ({ children }) => (
  <View style={[styles.footer, { marginBottom: useSafeAreaInsets().bottom }]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    gap: SPACE.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg,
  },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
});
