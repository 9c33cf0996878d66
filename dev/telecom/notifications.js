import { formatNumber } from '../../src/utils/phoneNumber';

const MAX_GROUP_LINES = 5;
const EMPTY_GROUP = { callCount: 0, lines: [] };

const addLine = (group, line) => ({
  callCount: group.callCount + 1,
  lines: [line, ...group.lines].slice(0, MAX_GROUP_LINES),
});

const describeGroup = (type, singleTitle, { callCount, lines }) => ({
  type,
  title: callCount === 1 ? singleTitle : `${callCount} ${type} calls`,
  callCount,
  lines,
});

/**
 * The notification shade. A notification is `{ type, title, callCount, lines }`,
 * and its `type` is 'incoming', 'ongoing', 'rejected' or 'missed'.
 */
export const createNotifications = ({ device, calls }) => {
  let rejectedGroup = EMPTY_GROUP;
  let missedGroup = EMPTY_GROUP;

  const describeCaller = ({ number, callerName, isConference }) => {
    if (isConference) {
      return 'Conference call';
    }
    return (
      callerName ??
      (formatNumber(number, device.state.regionCode) || 'Private number')
    );
  };

  const getCallNotifications = () => {
    const topLevelCalls = calls
      .getVisibleCalls()
      .filter(call => !call.parentId);
    const describeCalls = (type, title, isIncluded) => {
      const lines = topLevelCalls.filter(isIncluded).map(describeCaller);
      return { type, title, callCount: lines.length, lines };
    };
    return [
      describeCalls(
        'incoming',
        'Incoming call',
        call => call.state === 'ringing',
      ),
      describeCalls(
        'ongoing',
        'Ongoing call',
        call => call.state !== 'ringing',
      ),
    ];
  };

  return {
    postRejectedCall: call => {
      if (device.state.permissions.notifications) {
        rejectedGroup = addLine(
          rejectedGroup,
          `${describeCaller(call)} · Rejected by ${call.profileName}`,
        );
      }
    },
    // The system posts this one, so it needs no permission of the app's.
    postMissedCall: call => {
      missedGroup = addLine(missedGroup, describeCaller(call));
    },
    cancelRejectedCalls: () => {
      rejectedGroup = EMPTY_GROUP;
    },
    cancelMissedCalls: () => {
      missedGroup = EMPTY_GROUP;
    },
    getAll: () =>
      [
        ...(device.state.permissions.notifications
          ? getCallNotifications()
          : []),
        describeGroup('rejected', 'Call rejected', rejectedGroup),
        describeGroup('missed', 'Missed call', missedGroup),
      ].filter(notification => notification.callCount > 0),
  };
};
