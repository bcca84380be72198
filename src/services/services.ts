import type { Clock } from '@/lib/clock';
import type { Device } from './device/device';
import type { Http } from './http/http';

/** What the app runs on, whoever is signed in. */
export interface Services {
  serverUrl: string;
  device: Device;
  http: Http;
  clock: Clock;
}
