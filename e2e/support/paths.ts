import { join } from 'node:path';

export function getProjectPath(...segments: string[]): string {
  return join(import.meta.dirname, '..', '..', ...segments);
}

/** Returns a path in the directory that the global setup built into. */
export function getBuildPath(...segments: string[]): string {
  const directory = process.env.E2E_BUILD_DIRECTORY;
  if (!directory) {
    throw new Error(
      'E2E_BUILD_DIRECTORY is not set; the global setup has not run',
    );
  }
  return join(directory, ...segments);
}
