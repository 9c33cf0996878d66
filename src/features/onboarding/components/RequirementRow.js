import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { PillButton } from '../../../components/common/PillButton';
import { TileRow } from '../../../components/common/TileRow';
import { SPACE } from '../../../constants/layout';
import { useDeviceStore } from '../../../store/StoreProvider';
import { SettingsHint } from './SettingsHint';

const DESCRIPTIONS = {
  contacts: {
    icon: 'account-multiple',
    title: 'Contacts',
    purpose: 'To know who is calling',
  },
  phone: { icon: 'phone', title: 'Phone', purpose: 'To place calls' },
  callLog: {
    icon: 'phone-log',
    title: 'Call Log',
    purpose: 'To list your recents',
  },
  dialerRole: {
    icon: 'shield-check',
    title: 'Default phone app',
    purpose: 'To screen incoming calls',
  },
};

const REFUSAL_LABELS = {
  denied: 'Denied',
  permanentlyDenied: 'Permanently denied',
  unavailable: 'Not available on this device',
};

export const RequirementRow = ({ name, isNext }) => {
  const status = useDeviceStore(state => state.access[name]);
  const requestAccess = useDeviceStore(state => state.requestAccess);
  const { icon, title, purpose } = DESCRIPTIONS[name];
  const refusalLabel = REFUSAL_LABELS[status];
  // Android does not say when it has stopped showing the role dialog.
  const needsSettings =
    status === (name === 'dialerRole' ? 'denied' : 'permanentlyDenied');

  return (
    <View>
      <TileRow
        hasWideControl
        icon={icon}
        title={title}
        subtitle={
          <>
            {refusalLabel && (
              <>
                <AppText variant="secondary" color="warning">
                  {refusalLabel}
                </AppText>
                {' · '}
              </>
            )}
            {purpose}
          </>
        }
      >
        {status === 'granted' ? (
          <View
            accessible
            aria-label={`${title} granted`}
            style={styles.granted}
          >
            <AppIcon name="check-circle" size={18} color="whitelist" />
            <AppText
              variant="label"
              color="whitelist"
              maxFontSizeMultiplier={1.3}
            >
              Granted
            </AppText>
          </View>
        ) : (
          <PillButton
            isSmall
            tone={isNext ? 'solid' : 'tonal'}
            label="Grant"
            aria-label={`Grant ${title}`}
            disabled={status === 'unavailable'}
            onPress={() => requestAccess(name)}
          />
        )}
      </TileRow>
      {needsSettings && <SettingsHint name={name} title={title} />}
    </View>
  );
};

const styles = StyleSheet.create({
  granted: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
