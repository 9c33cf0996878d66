import { useState } from 'react';
import { AppIcon } from '../../../components/common/AppIcon';
import { Sheet, SheetOption } from '../../../components/common/Sheet';
import { useCallStore } from '../../../store/StoreProvider';
import { CallControl } from './CallButtons';

const AUDIO_ROUTE_APPEARANCE = {
  earpiece: { label: 'Phone', icon: 'phone-in-talk' },
  speaker: { label: 'Speaker', icon: 'volume-high' },
  headset: { label: 'Headset', icon: 'headphones' },
  bluetooth: { label: 'Bluetooth', icon: 'bluetooth-audio' },
};

const AudioRouteChooser = ({ disabled }) => {
  const { route, availableRoutes } = useCallStore(state => state.audio);
  const setAudioRoute = useCallStore(state => state.setAudioRoute);
  const [isSheetVisible, setSheetVisible] = useState(false);

  return (
    <>
      <CallControl
        {...AUDIO_ROUTE_APPEARANCE[route]}
        aria-label={`Audio: ${AUDIO_ROUTE_APPEARANCE[route].label}`}
        disabled={disabled}
        onPress={() => setSheetVisible(true)}
      />
      <Sheet
        isAllowedWhileLocked
        title="Audio"
        isVisible={isSheetVisible && !disabled}
        onClose={() => setSheetVisible(false)}
      >
        {availableRoutes.map(option => (
          <SheetOption
            key={option}
            role="radio"
            aria-checked={option === route}
            icon={AUDIO_ROUTE_APPEARANCE[option].icon}
            title={AUDIO_ROUTE_APPEARANCE[option].label}
            onPress={() => {
              setSheetVisible(false);
              setAudioRoute(option);
            }}
          >
            {option === route && <AppIcon name="check" />}
          </SheetOption>
        ))}
      </Sheet>
    </>
  );
};

/** A speaker switch, or with a headset or Bluetooth device a choice among the routes. */
export const AudioRouteControl = ({ disabled }) => {
  const { route, availableRoutes } = useCallStore(state => state.audio);
  const setSpeakerEnabled = useCallStore(state => state.setSpeakerEnabled);
  const hasAccessory = ['headset', 'bluetooth'].some(accessory =>
    availableRoutes.includes(accessory),
  );

  return hasAccessory ? (
    <AudioRouteChooser disabled={disabled} />
  ) : (
    <CallControl
      {...AUDIO_ROUTE_APPEARANCE.speaker}
      isOn={route === 'speaker'}
      disabled={disabled}
      onPress={() => setSpeakerEnabled(route !== 'speaker')}
    />
  );
};
