import './preview.css';

import { registerRootComponent } from 'expo';

import { snapshot } from '../generated/snapshot';
import { App } from '../src/App';
import { cancelUnmountedImages } from './cancelUnmountedImages';
import { createPreviewServices } from './createPreviewServices';
import { disableLazyImages } from './disableLazyImages';

cancelUnmountedImages();
disableLazyImages();

const services = createPreviewServices(snapshot);

registerRootComponent(() => <App services={services} />);
