import { createRoot } from 'react-dom/client';
import { Desktop } from '../panel/Desktop';

/** Draws the phone's frame and the panel. The frame sets `window.simulator`. */
export const startDesktop = () => {
  const root = createRoot(document.getElementById('simulator-root'));
  const render = () => root.render(<Desktop simulator={window.simulator} />);
  window.addEventListener('simulatorready', render);
  render();
};
