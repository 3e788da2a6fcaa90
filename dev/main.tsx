import { createRoot } from 'react-dom/client';
import { createApp } from '../src/app/createApp';
import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import { createSqliteClient, type SqliteClient } from './adapters/sqliteClient';
import { createSimulatedDevice } from './device';
import './fonts.css';
import { ControlPanel } from './panel/ControlPanel';
import './preview.css';
import { applyPendingInstall, createPreviewControls } from './previewControls';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

suppressClickAfterDrag(document.getElementById('phone')!);

const appRoot = createRoot(document.getElementById('app')!);

async function startPreview(sqliteClient: SqliteClient): Promise<void> {
  const device = createSimulatedDevice();
  const adapters = createPreviewAdapters(device, sqliteClient);
  await applyPendingInstall(adapters, sqliteClient);
  const App = createApp(adapters);
  window.previewControls = createPreviewControls(device, adapters);
  appRoot.render(<App />);
  createRoot(document.getElementById('panel')!).render(
    <ControlPanel controls={window.previewControls} />,
  );
}

function showStorageNotice(error: unknown): void {
  const advice = window.isSecureContext
    ? 'The preview is probably open in another tab, which holds its database. Close that tab and reload.'
    : 'The preview needs a secure origin for its database. Open it on localhost or over HTTPS.';
  appRoot.render(
    <div className="notice">
      <p title={String(error)}>{advice}</p>
      <button onClick={() => location.reload()}>Reload</button>
    </div>,
  );
}

createSqliteClient().then(startPreview, showStorageNotice);
