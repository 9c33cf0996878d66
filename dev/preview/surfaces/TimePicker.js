import { SystemDialog } from './SystemDialog';

const toTimeValue = minuteOfDay =>
  [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

const toMinuteOfDay = timeValue => {
  const [hours, minutes] = timeValue.split(':').map(Number);
  return hours * 60 + minutes;
};

export const TimePicker = ({ request, onClose }) => (
  <SystemDialog
    title="Select time"
    submitLabel="OK"
    onSubmit={({ time }) => onClose(toMinuteOfDay(time))}
    onCancel={() => onClose(null)}
  >
    <input
      className="input time-input"
      type="time"
      name="time"
      aria-label="Time"
      defaultValue={toTimeValue(request.minuteOfDay)}
      required
    />
  </SystemDialog>
);
