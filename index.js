import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import contentManifest from './generated/content.json';
import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices({
  contentAssetId: require('./generated/content.db'),
  contentHash: contentManifest.hash,
});

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
