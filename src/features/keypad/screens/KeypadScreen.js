import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { PermissionBanner } from '../../../components/common/PermissionBanner';
import { Screen } from '../../../components/common/Screen';
import { SCREEN_MARGIN, SPACE } from '../../../constants/layout';
import { useDialStore } from '../../../store/StoreProvider';
import { KeypadPanel } from '../components/KeypadPanel';
import { SuggestionList } from '../components/SuggestionList';
import { useDialField } from '../useDialField';

export const KeypadScreen = ({ route: { params } }) => {
  const field = useDialField();
  const { dialString, setNumber, setNumberIfEmpty, clearNumber } = field;
  const dialNumber = useDialStore(state => state.dialNumber);
  const readLastDialedNumber = useDialStore(
    state => state.readLastDialedNumber,
  );

  // `params` is a new object for each request, also when the number repeats.
  useEffect(() => {
    if (params?.number) {
      setNumber(params.number);
    }
  }, [params, setNumber]);

  const dialAndClearNumber = async number => {
    if (await dialNumber(number)) {
      clearNumber();
    }
  };

  const pressCall = async () =>
    dialString === ''
      ? setNumberIfEmpty(await readLastDialedNumber())
      : dialAndClearNumber(dialString);

  return (
    <Screen>
      <View style={styles.suggestions}>
        <PermissionBanner
          name="phone"
          title="Only emergency calls work"
          message="Allow the Phone permission to place calls"
          style={styles.banner}
        />
        <SuggestionList dialString={dialString} onDial={dialAndClearNumber} />
      </View>
      <KeypadPanel field={field} onCall={pressCall} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  suggestions: { flex: 1, paddingTop: SPACE.sm, overflow: 'hidden' },
  banner: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACE.xs },
});
