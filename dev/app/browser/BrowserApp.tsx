import type { CSSProperties, ReactElement } from 'react';

import { App } from '@/app/App';
import { colors } from '@/constants/colors';

import { createDevDependencies } from '../dev-dependencies';

import { createBrowserDevice } from './browser-device';

const MAX_PHONE_WIDTH = 600;

// An exported bundle has no EXPO_PUBLIC_API_PORT, so its URL names the port: /?apiPort=3000
const apiPort = new URLSearchParams(location.search).get('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT;
const { dependencies, pushService } = createDevDependencies(
  `http://${location.hostname}:${apiPort}`,
  createBrowserDevice(),
);

// The app sizes itself by its window, so a wide window shows it in an iframe.
const needsPhoneFrame = window.innerWidth > MAX_PHONE_WIDTH;

// For the browser's console: emitPush('bill_issued') or emitPush('bill_issued', 'open')
if (!needsPhoneFrame)
  Object.assign(window.parent, { emitPush: pushService.emitScriptedEvent.bind(pushService) });

const pageStyle: CSSProperties = { flex: 1, display: 'flex', background: colors.border };
const frameStyle: CSSProperties = {
  width: 390,
  height: 'min(844px, 96vh)',
  margin: 'auto',
  border: 0,
  borderRadius: 28,
};

export default function BrowserApp(): ReactElement {
  if (!needsPhoneFrame) {
    return (
      <>
        {/* The app's fields draw their own focus border. */}
        <style>{'input, textarea { outline: none; }'}</style>
        <App dependencies={dependencies} />
      </>
    );
  }
  return (
    <div style={pageStyle}>
      <iframe title="Hongdee" src={location.href} style={frameStyle} />
    </div>
  );
}
