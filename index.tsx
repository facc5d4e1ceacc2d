import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createReleaseServices } from '@/services/createReleaseServices';

registerRootComponent(() => <AppRoot createServices={createReleaseServices} />);
