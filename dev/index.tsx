import '../src/lib/configureZod';

import { registerRootComponent } from 'expo';

import { createServices } from '../src/lib/platform/createServices';
import { Root } from '../src/Root';
import { createFakeRecognizer } from './fakeRecognizer';

const services = {
  ...createServices(),
  recognizer: createFakeRecognizer(process.env.EXPO_PUBLIC_FAKE_RECOGNIZER),
};

registerRootComponent(() => <Root services={services} />);
