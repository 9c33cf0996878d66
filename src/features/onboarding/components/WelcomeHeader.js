import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { ConcentricCircles } from '../../../components/common/ConcentricCircles';
import { GradientFill } from '../../../components/common/GradientFill';
import { BRAND_GRADIENT } from '../../../constants/colors';
import { SPACE } from '../../../constants/layout';
import { useCompactLayout } from '../../../hooks/useCompactLayout';

export const WelcomeHeader = () => {
  const { isShort } = useCompactLayout();
  return (
    <View style={[styles.welcome, isShort && styles.shortWelcome]}>
      {!isShort && (
        <ConcentricCircles size={168}>
          <View style={styles.logo}>
            <GradientFill colors={BRAND_GRADIENT} />
            <AppIcon name="phone-lock" size={48} color="onAccent" />
          </View>
        </ConcentricCircles>
      )}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isShort ? 'heading' : 'screenTitle'}
          align="center"
        >
          Only the calls you want
        </AppText>
        <AppText color="secondaryText" align="center">
          Ringfence needs your permission to screen calls. Nothing ever leaves
          your phone.
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: SPACE.xl, paddingBottom: SPACE.xxl },
  shortWelcome: { paddingBottom: SPACE.lg },
  logo: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    overflow: 'hidden',
  },
  text: { gap: SPACE.sm },
});
