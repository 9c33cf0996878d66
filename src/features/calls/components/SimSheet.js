import { AppIcon } from '../../../components/common/AppIcon';
import { Sheet, SheetOption } from '../../../components/common/Sheet';
import { useDeviceStore } from '../../../store/StoreProvider';
import { formatSimName } from '../../../utils/text';
import { useCallParty } from '../useCallParty';

/** `call` needs only `number` and `isVoicemail`. */
export const SimSheet = ({ call, onSelect, ...sheetProps }) => {
  const simSlots = useDeviceStore(state => state.simSlots);
  const { title, name, getFormattedNumber } = useCallParty(call);
  return (
    <Sheet
      title="Call with"
      subtitle={name ? `${name} · ${getFormattedNumber()}` : title}
      {...sheetProps}
    >
      {simSlots.map(({ slot, carrierName }) => (
        <SheetOption
          key={slot}
          icon="sim"
          title={formatSimName(slot)}
          subtitle={carrierName}
          onPress={() => onSelect(slot)}
        >
          <AppIcon name="phone" color="whitelist" />
        </SheetOption>
      ))}
    </Sheet>
  );
};
