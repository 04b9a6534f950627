// The app's dev entry, for a development build on a phone and for the browser preview.
import { registerRootComponent } from 'expo';

import { DevRoot } from './app/DevRoot';

registerRootComponent(DevRoot);
