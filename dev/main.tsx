import './preview.css';

import { createRoot } from 'react-dom/client';

import App from '../App';
import { createApplication } from '../src/services/application';
import ControlPanel from './panel/ControlPanel';
import { createPreviewControls, type PreviewControls } from './previewControls';
import { createBrowserDevice } from './standIns/browserDevice';
import { excludeHiddenViewsFromFocus } from './standIns/hiddenViews';

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with id ${id}`);
  }
  return element;
}

const device = createBrowserDevice(new URLSearchParams(window.location.search));
const application = createApplication(device.platform);
window.preview = createPreviewControls(device, application);

excludeHiddenViewsFromFocus(getElement('phone'));
createRoot(getElement('phone')).render(<App application={application} />);

// The panel is left out of a narrow page altogether, so that page holds only the app's text.
const panelRoot = createRoot(getElement('panel'));
const wideScreen = window.matchMedia('(min-width: 700px)');
const renderPanel = () =>
  panelRoot.render(
    wideScreen.matches && (
      <ControlPanel device={device} controls={window.preview} />
    ),
  );
wideScreen.addEventListener('change', renderPanel);
renderPanel();
