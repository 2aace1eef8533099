import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { refreshRemindersInBackground } from './src/lib/reminders/reminders';
import { createDeviceServices } from './src/platform/createDeviceServices';

const services = createDeviceServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

// The system runs the background task without mounting any component.
services.backgroundTask.define(() => refreshRemindersInBackground(services));

registerRootComponent(() => <App services={services} />);
