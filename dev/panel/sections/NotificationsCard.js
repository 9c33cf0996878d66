import { Card } from '../components/containers';
import { NotificationList } from '../components/NotificationList';

export const NotificationsCard = ({ simulator }) => (
  <Card title="Notifications">
    {simulator.getNotifications().length > 0 ? (
      <NotificationList simulator={simulator} />
    ) : (
      <p className="hint">None. A rejected call posts a silent one.</p>
    )}
  </Card>
);
