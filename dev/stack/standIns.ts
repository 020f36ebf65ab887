import { startFakeGeocoder } from '../fake-geocoder/startFakeGeocoder';
import { startFakeSmtp } from '../fake-smtp/startFakeSmtp';
import type { Ports } from './settings';

/** Starts the server's outside services in this process, and returns a function that stops them. */
export async function startStandIns(ports: Ports): Promise<() => Promise<void>> {
  const smtp = await startFakeSmtp({ smtpPort: ports.smtp, httpPort: ports.mailbox });
  const geocoder = await startFakeGeocoder(ports.geocoder);
  return async () => {
    await Promise.all([smtp.close(), geocoder.close()]);
  };
}
