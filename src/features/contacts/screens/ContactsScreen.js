import { EmptyState } from '../../../components/common/EmptyState';
import { TabHeader } from '../../../components/common/Headers';
import { Screen } from '../../../components/common/Screen';
import { useAccessAction } from '../../../hooks/useAccessAction';
import { ContactBrowser } from '../components/ContactBrowser';
import { KeyboardInset } from '../components/KeyboardInset';

export const ContactsScreen = () => {
  const accessAction = useAccessAction('contacts');
  if (accessAction === null) {
    return (
      <Screen>
        <KeyboardInset>
          <ContactBrowser />
        </KeyboardInset>
      </Screen>
    );
  }
  return (
    <Screen>
      <TabHeader title="Contacts" />
      <EmptyState
        icon="account-lock"
        title="Allow access to your contacts"
        message="Ringfence uses them to show who is calling and to apply your tags. They never leave your phone."
        action={accessAction}
      />
    </Screen>
  );
};
