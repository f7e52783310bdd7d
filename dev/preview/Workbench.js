import { useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';

import { ControlPanel } from './ControlPanel';
import './workbench.css';

function Workbench() {
  const frameRef = useRef(null);
  const [phone, setPhone] = useState(null);

  function connectToPhone() {
    const phoneWindow = frameRef.current.contentWindow;
    const readControls = () => setPhone({ controls: phoneWindow.phoneControls, id: Date.now() });
    if (phoneWindow.phoneControls) {
      readControls();
    } else {
      phoneWindow.addEventListener('phonecontrolsready', readControls);
    }
  }

  return (
    <main className="workbench">
      <iframe
        ref={frameRef}
        title="Phone"
        src={window.location.href}
        onLoad={connectToPhone}
        className="phone-frame"
      />
      {phone && (
        <ControlPanel
          key={phone.id}
          controls={phone.controls}
          onRestart={() => frameRef.current.contentWindow.location.reload()}
        />
      )}
    </main>
  );
}

export function renderWorkbench() {
  createRoot(document.getElementById('root')).render(<Workbench />);
}
