import './src/lib/configureZod';

import { registerRootComponent } from 'expo';

import { createServices } from './src/lib/platform/createServices';
import { Root } from './src/Root';

const services = createServices();

registerRootComponent(() => <Root services={services} />);
