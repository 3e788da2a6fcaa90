import { Buffer } from 'node:buffer';

/** Presses the button named `label`, and answers the file picker with `lines`. */
export async function chooseCsvFile(app, label, lines, name = 'Keuangan 2026.csv') {
  const fileChooserEvent = app.page.waitForEvent('filechooser');
  await app.pressButton(label);
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(`${lines.join('\n')}\n`),
  });
}
