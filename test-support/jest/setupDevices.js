import { disposeTestDevices } from '../devices';

afterEach(disposeTestDevices);
