import { getById } from '@polyrow/project';

import { ASSET_MODULES_BY_FILE_NAME } from '../../../assets/factory/asset-modules';
import manifestData from '../../../assets/factory/manifest.json';
import {
  factoryManifestSchema,
  type FactoryKitEntry,
  type FactorySoundEntry,
} from './factory-manifest';

export interface FactorySound extends FactorySoundEntry {
  /** For FileStorage.copyAsset. */
  assetModule: number;
}

export interface FactoryKit extends Omit<FactoryKitEntry, 'soundIds'> {
  /** Every kit has the same role on each pad, so a pattern plays on any of them. */
  sounds: FactorySound[];
}

export function getFactoryAssetModule(fileName: string): number {
  const assetModule = ASSET_MODULES_BY_FILE_NAME[fileName];
  if (assetModule === undefined) throw new Error(`fileName="${fileName}" is not a factory sound`);
  return assetModule;
}

const manifest = factoryManifestSchema.parse(manifestData);

export const FACTORY_SOUNDS: readonly FactorySound[] = manifest.sounds.map((entry) => ({
  ...entry,
  assetModule: getFactoryAssetModule(entry.fileName),
}));

export const FACTORY_KITS: readonly FactoryKit[] = manifest.kits.map(({ soundIds, ...kit }) => ({
  ...kit,
  sounds: soundIds.map((id) => getById(FACTORY_SOUNDS, id)),
}));
