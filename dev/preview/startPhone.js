import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { createSimulator } from '../createSimulator';
import { PanelDrawer } from '../panel/PanelDrawer';
import { createAppLauncher } from './appLauncher';
import { CssGradient } from './CssGradient';
import { SystemSurfaces } from './surfaces/SystemSurfaces';

const APP_KEY = 'Ringfence';

const mountApp = services => {
  const application = AppRegistry.runApplication(APP_KEY, {
    rootTag: document.getElementById('app'),
    initialProps: { services: { ...services, Gradient: CssGradient } },
  });
  return () => application.unmount();
};

/** Runs the simulator and the app in this window. */
export const startPhone = async ({ isInPhoneFrame }) => {
  const parameters = new URLSearchParams(window.location.search);
  const root = createRoot(document.getElementById('simulator-root'));
  let device;
  try {
    device = await createSimulator({
      scenario: parameters.get('scenario') ?? undefined,
      startTime: parameters.get('startTime') ?? undefined,
    });
  } catch (error) {
    root.render(<p className="sim page-loading">{error.message}</p>);
    throw error;
  }
  const simulator = { ...device, ...createAppLauncher(device, mountApp) };
  const hasDrawer = !isInPhoneFrame && parameters.get('panel') !== 'hidden';

  AppRegistry.registerComponent(APP_KEY, () => App);
  simulator.openApp();
  root.render(
    <>
      <SystemSurfaces simulator={simulator} />
      {hasDrawer && <PanelDrawer simulator={simulator} />}
    </>,
  );

  window.simulator = simulator;
  if (isInPhoneFrame) {
    window.parent.simulator = simulator;
    window.parent.dispatchEvent(new Event('simulatorready'));
  }
};
