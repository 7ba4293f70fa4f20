/** Presses "Restore from a backup" and answers the browser's file chooser with `text`. */
async function pickBackupFile(app, text) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton(app.t('backup.restore.action'));
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'Levowing backup 2027-01-11.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

module.exports = { pickBackupFile };
