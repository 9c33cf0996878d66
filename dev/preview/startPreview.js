import { startDesktop } from './startDesktop';
import { startPhone } from './startPhone';

const WIDE_WINDOW_QUERY = '(min-width: 760px) and (min-height: 500px)';

/**
 * A wide window loads the bundle twice: the page draws the panel, and its
 * iframe runs the phone, so that the app's window has a phone's size.
 */
export const startPreview = () => {
  if (window.frameElement?.id === 'phone-frame') {
    startPhone({ isInPhoneFrame: true });
    return;
  }
  const mediaQuery = window.matchMedia(WIDE_WINDOW_QUERY);
  mediaQuery.addEventListener('change', () => window.location.reload());
  if (mediaQuery.matches) {
    startDesktop();
  } else {
    startPhone({ isInPhoneFrame: false });
  }
};
