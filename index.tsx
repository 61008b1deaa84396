import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

registerRootComponent(() => <App createServices={createDeviceServices} />);
