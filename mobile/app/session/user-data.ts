// Every storage key and file path of a user starts with the user's id, so no other user can read it.
import type { DeviceServices } from '@/app/device/device-services';

export function getUserPath(userId: string, name: string): string {
  return `${userId}/${name}`;
}

export function getMediaDirectory(userId: string): string {
  return getUserPath(userId, 'media');
}

/** Deletes the files that came from the server, and keeps what the user has not yet sent. */
export async function deleteDownloadedFiles(device: DeviceServices, userId: string): Promise<void> {
  await device.cacheFiles.deleteDirectory(userId);
  await device.documentFiles.deleteDirectory(getMediaDirectory(userId));
}

export async function deleteUserData(device: DeviceServices, userId: string): Promise<void> {
  const userKeys = (await device.storage.getAllKeys()).filter((key) => key.startsWith(userId));
  await Promise.all(userKeys.map((key) => device.storage.removeItem(key)));
  await device.cacheFiles.deleteDirectory(userId);
  await device.documentFiles.deleteDirectory(userId);
  await device.photoService.deleteTemporaryPhotos();
}
