import { useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AVATAR_TINTS } from '../../constants/colors';
import { SIZE } from '../../constants/layout';
import { getInitials } from '../../utils/text';
import { AppIcon } from './AppIcon';

const getTint = name =>
  AVATAR_TINTS[
    [...name].reduce((sum, character) => sum + character.codePointAt(0), 0) %
      AVATAR_TINTS.length
  ];

/** Shows the photo, else the initials of `name`, else `icon`. */
export const Avatar = ({
  name,
  photoUri,
  icon = 'account',
  size = SIZE.avatar,
}) => {
  const { dark: isDark, colors } = useTheme();
  const [failedUri, setFailedUri] = useState(null);
  const circle = { width: size, height: size, borderRadius: size / 2 };

  if (photoUri && photoUri !== failedUri) {
    return (
      <Image
        testID="avatar-photo"
        aria-hidden
        source={{ uri: photoUri }}
        onError={() => setFailedUri(photoUri)}
        style={[circle, { backgroundColor: colors.blacklistContainer }]}
      />
    );
  }

  const initials = getInitials(name ?? '');
  const tint = initials ? getTint(name) : null;
  const backgroundColor =
    tint?.[isDark ? 'dark' : 'light'] ?? colors.blacklistContainer;
  return (
    <View aria-hidden style={[styles.center, circle, { backgroundColor }]}>
      {tint ? (
        <Text
          allowFontScaling={false}
          style={[
            styles.initials,
            { fontSize: size * 0.36, color: tint[isDark ? 'light' : 'dark'] },
          ]}
        >
          {initials}
        </Text>
      ) : (
        <AppIcon name={icon} size={size / 2} color="secondaryText" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  initials: { fontWeight: '500' },
});
