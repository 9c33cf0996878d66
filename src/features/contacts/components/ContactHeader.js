import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { GradientFill } from '../../../components/common/GradientFill';
import { BRAND_GRADIENT } from '../../../constants/colors';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';

const MAX_LARGE_TITLE_LENGTH = 24;

export const ContactHeader = ({ title, avatar }) => (
  <View style={styles.header}>
    <View style={styles.ring}>
      <GradientFill colors={BRAND_GRADIENT} />
      <View
        style={[
          styles.ring,
          { backgroundColor: useColors().groupedBackground },
        ]}
      >
        <Avatar {...avatar} size={92} />
      </View>
    </View>
    <AppText
      role="heading"
      variant={
        title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'screenTitle'
      }
      align="center"
      numberOfLines={4}
      maxFontSizeMultiplier={1.3}
      style={styles.title}
    >
      {title}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACE.md, paddingBottom: SPACE.lg },
  ring: { padding: 3, borderRadius: RADIUS.pill, overflow: 'hidden' },
  title: { alignSelf: 'stretch' },
});
