import type { ImageSize, LocalFile } from '../../src/platform/types';

/** Opens the browser's file chooser. */
export function pickFile(accept: string): Promise<LocalFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? toLocalFile(file, file.name) : null);
    };
    input.click();
  });
}

export function downloadFile(name: string, url: string) {
  Object.assign(document.createElement('a'), {
    download: name,
    href: url,
  }).click();
}

/** Draws a view's background and the SVG inside it into a PNG. */
export async function captureSvg(
  view: unknown,
  size: ImageSize,
): Promise<LocalFile> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  const svg = view instanceof Element ? view.querySelector('svg') : null;
  if (!(view instanceof Element) || !svg || !context) {
    throw new Error('view is not a mounted element that contains an SVG');
  }
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();

  context.fillStyle = getComputedStyle(view).backgroundColor;
  context.fillRect(0, 0, size.width, size.height);
  context.drawImage(image, 0, 0, size.width, size.height);
  return toLocalFile(await canvas.convertToBlob(), 'capture.png');
}

function toLocalFile(content: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(content), name, type: content.type };
}
