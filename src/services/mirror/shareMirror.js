export const MIRROR_DIRECTORY = 'mirrors';

const MIME_TYPES = {png: 'image/png', pdf: 'application/pdf'};

/** Writes the mirror's file in place of the previous one and describes it. */
export async function saveMirrorFile(files, {mirror, extension, bytes}) {
  const name = `${mirror.fileName}.${extension}`;
  await files.remove(MIRROR_DIRECTORY);
  const uri = await files.writeFile(`${MIRROR_DIRECTORY}/${name}`, bytes);
  return {uri, name, mimeType: MIME_TYPES[extension]};
}

/** Opens WhatsApp where it can take the file, and otherwise the share sheet. */
export async function sendToWhatsApp(share, {mirror, file}) {
  if (await share.canShareToWhatsApp(file)) {
    await share.shareToWhatsApp({
      file,
      message: mirror.message,
      phoneNumber: mirror.whatsAppNumber,
    });
  } else {
    await sendToShareSheet(share, {mirror, file});
  }
}

export function sendToShareSheet(share, {mirror, file}) {
  return share.openShareSheet({file, message: mirror.message});
}
