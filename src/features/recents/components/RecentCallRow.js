import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import { IconButton } from '../../../components/common/IconButton';
import { TAG_APPEARANCE } from '../../../constants/appearance';
import { SPACE } from '../../../constants/layout';
import { ROUTES } from '../../../constants/routes';
import { useCaller } from '../../../hooks/useCaller';
import { useColors } from '../../../hooks/useColors';
import { useTagWithUndo } from '../../../hooks/useTagWithUndo';
import { TAGS } from '../../../screening/profiles';
import { useDialStore } from '../../../store/StoreProvider';
import { CallSummary } from './CallSummary';
import { TagSwipe } from './TagSwipe';

/** @param {{row: HistoryRow}} props */
export const RecentCallRow = memo(({ row }) => {
  const navigation = useNavigation();
  const colors = useColors();
  const caller = useCaller(row.number, row.name);
  const dialNumber = useDialStore(state => state.dialNumber);
  const tagWithUndo = useTagWithUndo();

  const dialCaller = () => dialNumber(row.number);
  const tagCaller = tag =>
    tagWithUndo([{ normalized: caller.normalized }], tag, caller.title);

  const callAction = {
    name: 'activate',
    label: 'Call',
    performAction: dialCaller,
  };
  const tagActions = TAGS.map(tag => ({
    name: tag,
    label: TAG_APPEARANCE[tag].label,
    performAction: () => tagCaller(tag),
  }));

  return (
    <TagSwipe rowKey={row.key} isEnabled={caller.canBeTagged} onTag={tagCaller}>
      <View style={[styles.row, { backgroundColor: colors.background }]}>
        {/* Unlike a Pressable, a RectButton is canceled by the swipe, which must not place a call. */}
        <RectButton
          enabled={!caller.isWithheld}
          rippleColor={colors.ripple}
          onPress={dialCaller}
          style={styles.button}
        >
          <CallSummary
            row={row}
            caller={caller}
            actions={[
              ...(caller.isWithheld ? [] : [callAction]),
              ...(caller.canBeTagged ? tagActions : []),
            ]}
          />
        </RectButton>
        <IconButton
          tone="plain"
          icon="information-outline"
          label={`Details of ${caller.title}`}
          onPress={() =>
            navigation.navigate(ROUTES.contactDetail, { number: row.number })
          }
        />
      </View>
    </TagSwipe>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.sm },
  button: { flex: 1 },
});
