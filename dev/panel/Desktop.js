import { useState } from 'react';
import { Select } from './components/controls';
import { Panel } from './Panel';

const PHONE_SIZES = {
  '320x568': 'Small phone',
  '390x844': 'Regular phone',
  '430x932': 'Large phone',
};

const COLOR_SCHEMES = {
  'light dark': 'Browser’s theme',
  light: 'Light system',
  dark: 'Dark system',
};

/** The wide layout. `simulator` is undefined until the phone's frame has loaded. */
export const Desktop = ({ simulator }) => {
  const [phoneSize, setPhoneSize] = useState('390x844');
  const [colorScheme, setColorScheme] = useState('light dark');
  const [width, height] = phoneSize.split('x').map(Number);

  // The iframe's prefers-color-scheme follows its element's color-scheme.
  return (
    <div className="sim desktop" style={{ colorScheme }}>
      <div className="phone-column">
        <iframe
          id="phone-frame"
          title="Phone"
          src={window.location.href}
          style={{ width, height }}
        />
        <div className="inline">
          <Select
            label="Phone size"
            value={phoneSize}
            options={PHONE_SIZES}
            onChange={setPhoneSize}
          />
          <Select
            label="System theme"
            value={colorScheme}
            options={COLOR_SCHEMES}
            onChange={setColorScheme}
          />
        </div>
      </div>
      <aside className="panel-column" aria-label="Simulator">
        {simulator && <Panel simulator={simulator} />}
      </aside>
    </div>
  );
};
