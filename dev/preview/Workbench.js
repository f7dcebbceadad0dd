import { useEffect, useState } from 'react';
import { Choice, Section } from './formParts.js';
import { Switches } from './Switches.js';

const SCREENS = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 360, height: 640 },
  Tablet: { width: 768, height: 1024 },
  'Tablet on its side': { width: 1024, height: 768 },
};

/** The app in a phone's frame, beside the switches that stand for the world around it. */
export function Workbench() {
  const [screen, setScreen] = useState('Phone');
  const [os, setOs] = useState('android');
  const [phone, setPhone] = useState(null);

  useEffect(() => {
    const handleLaunch = event => setPhone(event.detail);
    window.addEventListener('phonelaunched', handleLaunch);
    return () => window.removeEventListener('phonelaunched', handleLaunch);
  }, []);

  return (
    <div className="workbench">
      <main className="stage">
        <iframe className="phone" title="Radblatt" src={`?bare&os=${os}`} style={SCREENS[screen]} />
      </main>
      <aside className="switches">
        <header>
          <h1>Radblatt</h1>
          <p>
            The phone app, running on stand-ins. Get a free region in the Store to see the cycle
            map. Hold the mouse button for a long press.
          </p>
        </header>
        <Section title="Device">
          <Choice
            label="Screen"
            options={Object.keys(SCREENS).map(name => [name, name])}
            value={screen}
            onChange={setScreen}
          />
          <Choice
            label="Behaves like"
            options={[
              ['android', 'Android'],
              ['ios', 'iOS'],
            ]}
            value={os}
            onChange={setOs}
          />
        </Section>
        {phone && <Switches phone={phone} />}
      </aside>
    </div>
  );
}
