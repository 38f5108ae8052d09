import type { Documents } from '../../src/platform/documents';
import type { Permissions } from '../../src/platform/permissions';
import type { PhotoPicker } from '../../src/platform/photoPicker';
import { deleteIfPresent } from '../../src/services/storage/fileOperations';
import type { BrowserFileSystem } from './browserFileSystem';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export async function encodeJpeg(canvas: OffscreenCanvas): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserPhotoPicker(
  files: BrowserFileSystem,
  permissions: Permissions,
): PhotoPicker {
  const path = `${files.cacheRoot}/picked.jpg`;
  return {
    async pickPhoto(source, maximumEdge) {
      if (
        source === 'library' &&
        (await permissions.checkPermission('photos')) !== 'granted'
      ) {
        return { status: 'denied' };
      }
      const file = await chooseFile('image/*');
      const image = file && (await createImageBitmap(file).catch(() => null));
      if (!image) {
        return { status: file ? 'failed' : 'cancelled' };
      }
      const scale = Math.min(
        1,
        maximumEdge / Math.max(image.width, image.height),
      );
      const [width, height] = [image.width, image.height].map(edge =>
        Math.max(1, Math.round(edge * scale)),
      );
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
      await files.writeBytes(path, await encodeJpeg(canvas));
      return { status: 'picked', path, width, height };
    },
    deleteTemporaryFiles: () => deleteIfPresent(files, path),
  };
}

export function createBrowserDocuments(files: BrowserFileSystem): Documents {
  let pickedFile: File | null = null;

  async function downloadZip(zipPath: string): Promise<'completed'> {
    const blob = new Blob([(await files.readBytes(zipPath)).slice()], {
      type: 'application/zip',
    });
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(blob),
      download: zipPath.split('/').pop(),
    }).click();
    return 'completed';
  }

  return {
    async pickDocument(kind) {
      pickedFile = await chooseFile(
        kind === 'zip' ? '.zip' : '.vcf,text/vcard',
      );
      return pickedFile && { uri: pickedFile.name, size: pickedFile.size };
    },
    async copyDocument({ uri }, destinationPath) {
      if (pickedFile?.name !== uri) {
        throw new Error(`No picked document has the uri ${uri}`);
      }
      await files.writeBytes(
        destinationPath,
        new Uint8Array(await pickedFile.arrayBuffer()),
      );
    },
    shareZip: downloadZip,
    saveZip: downloadZip,
  };
}
