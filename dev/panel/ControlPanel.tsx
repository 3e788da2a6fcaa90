import startCase from 'lodash-es/startCase';
import { useSyncExternalStore, type ReactElement } from 'react';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/localTime';
import { DEVICE_OPTIONS, type DeviceOption } from '../device';
import type { PreviewControls } from '../previewControls';

const CLOCK_STEPS = { '+2 min': 2 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };

export function ControlPanel({ controls }: { controls: PreviewControls }): ReactElement {
  const { device } = controls;
  const state = useSyncExternalStore(device.subscribe, device.getState);
  const reloadPage = (): void => location.reload();

  return (
    <details open={matchMedia('(min-width: 760px)').matches}>
      <summary>Preview controls</summary>
      <fieldset>
        <legend>Data</legend>
        <button onClick={() => controls.loadSampleData().then(reloadPage)}>Load sample data</button>
        <button onClick={() => controls.clearInstall().then(reloadPage)}>Reset</button>
      </fieldset>
      <fieldset>
        <legend>Clock</legend>
        <output>
          {new Date(device.getCurrentTime()).toLocaleString('en-GB', {
            dateStyle: 'medium',
            timeStyle: 'short',
          })}
        </output>
        {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
          <button key={label} onClick={() => controls.advanceClock(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => controls.changeDevice({ clockOffsetMs: 0 })}>Now</button>
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        {(Object.keys(DEVICE_OPTIONS) as DeviceOption[]).map(option => (
          <label key={option}>
            {startCase(option)}
            <select
              value={state[option]}
              onChange={event => controls.changeDevice({ [option]: event.target.value })}
            >
              {DEVICE_OPTIONS[option].map(value => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
      </fieldset>
      <form action={formData => device.deepLinks.emit(String(formData.get('url')))}>
        <fieldset>
          <legend>Deep link</legend>
          <input
            name="url"
            aria-label="Deep link URL"
            defaultValue="bekal://expense/new"
            size={18}
          />
          <button>Send</button>
        </fieldset>
      </form>
    </details>
  );
}
