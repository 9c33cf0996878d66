import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RowGroup } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { ScreenModal } from '../../../components/common/ScreenModal';
import { TileRow } from '../../../components/common/TileRow';
import { SCREEN_MARGIN, SPACE } from '../../../constants/layout';
import { ROUTES } from '../../../constants/routes';
import { useDataStore } from '../../../store/StoreProvider';

export const DashboardMenu = () => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const requestSync = useDataStore(state => state.requestSync);
  const [isVisible, setVisible] = useState(false);
  const closeMenu = () => setVisible(false);

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Menu"
        onPress={() => setVisible(true)}
      />
      <ScreenModal
        isVisible={isVisible}
        onClose={closeMenu}
        animationIn="fadeIn"
        animationOut="fadeOut"
        style={[styles.menu, { marginTop: insets.top + SPACE.md }]}
      >
        <RowGroup>
          <TileRow
            icon="cog"
            title="Settings"
            onPress={() => navigation.navigate(ROUTES.settings)}
          />
          <TileRow
            icon="sync"
            title="Re-sync contacts"
            onPress={() => {
              closeMenu();
              requestSync();
            }}
          />
        </RowGroup>
      </ScreenModal>
    </>
  );
};

const styles = StyleSheet.create({
  menu: {
    width: 250,
    alignSelf: 'flex-end',
    justifyContent: 'flex-start',
    marginHorizontal: SCREEN_MARGIN,
  },
});
