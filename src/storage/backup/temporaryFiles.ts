import type { DeviceServices } from '../../services/services';

export type FileServices = Pick<DeviceServices, 'fileStore' | 'idGenerator' | 'logger'>;

export function createTemporaryUri({ fileStore, idGenerator }: FileServices): string {
  return fileStore.getFileUri('temporary', `${idGenerator.createId()}.tmp`);
}
