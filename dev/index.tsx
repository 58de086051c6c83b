import './preview.css';

import { registerRootComponent } from 'expo';

import { snapshot } from '../generated/snapshot';
import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';

const services = createPreviewServices(snapshot);

registerRootComponent(() => <App services={services} />);
