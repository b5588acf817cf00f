import { createDeviceServices } from '../src/services/createDeviceServices';
import contentManifest from './generated/content.json';
import { fakeSourceFetcher } from './sources/fakeSourceFetcher';

/** A development build: the real device, with the sample pack and the fake SourceFetcher. */
export const services = {
  ...createDeviceServices({
    contentAssetId: require('./generated/content.db'),
    contentHash: contentManifest.hash,
  }),
  sourceFetcher: fakeSourceFetcher,
};
