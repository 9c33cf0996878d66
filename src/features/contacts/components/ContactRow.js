import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { Avatar } from '../../../components/common/Avatar';
import { PersonRow } from '../../../components/common/PersonRow';
import { RADIUS, SIZE } from '../../../constants/layout';
import { ROUTES } from '../../../constants/routes';
import { useColors } from '../../../hooks/useColors';
import { useRegionCode } from '../../../hooks/useRegionCode';
import { useDataStore } from '../../../store/StoreProvider';
import { formatNumber } from '../../../utils/phoneNumber';
import { formatNumberLabel } from '../../../utils/text';
import { getContactTitle } from '../contactTitle';

const SELECT_ACTIONS = [{ name: 'longpress', label: 'Select' }];

const describeItem = (item, regionCode) => {
  if (item.normalized) {
    return {
      title: formatNumber(item.normalized, regionCode),
      subtitle: 'Not in your contacts',
      params: { number: item.normalized },
    };
  }
  const [number] = item.numbers;
  return {
    title: getContactTitle(item, regionCode),
    subtitle: number
      ? `${formatNumberLabel(number.label)} · ${formatNumber(number.raw, regionCode)}`
      : 'No number',
    params: { contactId: item.id },
  };
};

const SelectedMark = () => (
  <View style={[styles.mark, { backgroundColor: useColors().accent }]}>
    <AppIcon name="check" size={26} color="onAccent" />
  </View>
);

/** A contact or a tagged number. While `isSelecting`, a press toggles it. */
export const ContactRow = memo(
  ({ item, isSelecting, isSelected, onToggle }) => {
    const navigation = useNavigation();
    const colors = useColors();
    const { title, subtitle, params } = describeItem(item, useRegionCode());
    const tag = useDataStore(
      state =>
        (state.contactTags[item.id] ?? state.numberTags[item.normalized])
          ?.tag ?? 'untagged',
    );
    const toggleItem = () => onToggle(item);

    return (
      <PersonRow
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={SELECT_ACTIONS}
        onAccessibilityAction={toggleItem}
        avatar={
          isSelected ? (
            <SelectedMark />
          ) : (
            <Avatar name={item.displayName} photoUri={item.photoUri} />
          )
        }
        title={title}
        subtitle={subtitle}
        tag={tag}
        onPress={
          isSelecting
            ? toggleItem
            : () => navigation.navigate(ROUTES.contactDetail, params)
        }
        onLongPress={toggleItem}
        style={isSelected && { backgroundColor: colors.primaryContainer }}
      />
    );
  },
);

const styles = StyleSheet.create({
  mark: {
    width: SIZE.avatar,
    height: SIZE.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
