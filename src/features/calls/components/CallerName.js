import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { SPACE } from '../../../constants/layout';
import { useCompactLayout } from '../../../hooks/useCompactLayout';

const MAX_LARGE_TITLE_LENGTH = 18;

/** The caller's title, over a line of `details` from which empty values are dropped. */
export const CallerName = ({ title, details }) => {
  const { isShort } = useCompactLayout();
  const detailText = details.filter(Boolean).join(' · ');
  return (
    <View style={styles.name}>
      <AppText
        role="heading"
        variant={
          isShort || title.length > MAX_LARGE_TITLE_LENGTH
            ? 'figure'
            : 'display'
        }
        color="onAccent"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </AppText>
      {detailText !== '' && (
        <AppText color="onAccent" align="center" maxFontSizeMultiplier={1.5}>
          {detailText}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  name: { alignSelf: 'stretch', gap: SPACE.xs },
});
