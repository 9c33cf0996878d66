import { Icon } from './Icon';

const APPEARANCE_BY_TYPE = {
  incoming: { icon: 'phone-ring', tone: 'success' },
  ongoing: { icon: 'phone-in-talk', tone: 'success' },
  rejected: { icon: 'shield-remove', tone: 'danger' },
  missed: { icon: 'phone-missed', tone: 'warning' },
};

export const NotificationList = ({ simulator }) => (
  <div className="stack">
    {simulator.getNotifications().map(({ type, title, lines }) => (
      <button
        key={type}
        className="tile"
        onClick={() => simulator.tapNotification(type)}
      >
        <span className={`disc ${APPEARANCE_BY_TYPE[type].tone}`}>
          <Icon name={APPEARANCE_BY_TYPE[type].icon} />
        </span>
        <span className="lines">
          <strong>{title}</strong>
          {lines.map((line, index) => (
            <span key={index} className="hint">
              {line}
            </span>
          ))}
        </span>
      </button>
    ))}
  </div>
);
