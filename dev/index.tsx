import { registerRootComponent } from 'expo';

import { createPreviewServices } from './createPreviewServices';
import { snapshot } from '../generated/snapshot';
import { App } from '../src/App';

const services = createPreviewServices(snapshot);

registerRootComponent(() => <App services={services} />);
