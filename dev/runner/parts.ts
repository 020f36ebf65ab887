import path from 'node:path';
import type { ConcurrentlyCommandInput } from 'concurrently';
import { getServerEnvironment } from '../stack/serverEnvironment';
import { rootDirectory, SetupError, type StackSettings } from '../stack/settings';

const allParts = ['server', 'console', 'preview', 'metro'] as const;

export type Part = (typeof allParts)[number];

/** Returns the parts that the command line names, or all parts when it names none. */
export function parseParts(names: string[]): Part[] {
  const unknownName = names.find(name => !allParts.includes(name as Part));
  if (unknownName !== undefined) {
    throw new SetupError(`Unknown part "${unknownName}": choose from ${allParts.join(', ')}.`);
  }
  return allParts.filter(part => names.length === 0 || names.includes(part));
}

export function getRequiredPorts(parts: Part[], { ports }: StackSettings): number[] {
  const standInPorts = parts.includes('server') ? [ports.mailbox, ports.smtp, ports.geocoder] : [];
  return [...parts.map(part => ports[part]), ...standInPorts];
}

export function getCommand(
  part: Part,
  settings: StackSettings,
  serverHost: string,
): ConcurrentlyCommandInput {
  const { ports } = settings;
  const viteCommand = {
    command: `vite --port ${ports[part]} --strictPort --logLevel warn`,
    env: { API_PROXY_TARGET: `http://127.0.0.1:${ports.server}` },
  };
  const commands = {
    server: {
      directory: 'server',
      command: 'go run ./cmd/server',
      env: {
        ...getServerEnvironment(settings, `${serverHost}:${ports.server}`),
        LOG_LEVEL: 'warn',
      },
    },
    console: { directory: 'console', ...viteCommand },
    preview: { directory: 'dev/preview', ...viteCommand },
    metro: {
      directory: 'mobile',
      command: `react-native start --port ${ports.metro} --no-interactive`,
    },
  };
  const { directory, ...command } = commands[part];
  return { name: part, cwd: path.join(rootDirectory, directory), ...command };
}
