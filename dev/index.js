import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { SourceFetcherControl } from './sources/SourceFetcherControl';

// Metro bundles each import() on demand, so the browser never loads a native module.
const loadServices = () =>
  Platform.OS === 'web' ? import('./browser/browserServices') : import('./phoneServices');

function DevelopmentApp() {
  const [services, setServices] = useState(null);
  useEffect(() => {
    loadServices().then((module) => setServices(module.services));
  }, []);
  return services && <App services={{ ...services, SourceFetcherControl }} />;
}

registerRootComponent(DevelopmentApp);
