import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { build } from 'vite';
import { getBuildPath, getProjectPath } from './paths.ts';

/** Builds the server binaries and the preview into a temporary directory. */
export default async function buildApplications() {
  process.env.E2E_BUILD_DIRECTORY = await mkdtemp(join(tmpdir(), 'foyer-e2e-'));
  await Promise.all([
    promisify(execFile)(
      'go',
      ['build', '-o', getBuildPath(), './dev/devserver', './cmd/foyer'],
      { cwd: getProjectPath('server') },
    ),
    build({
      root: getProjectPath('dev/preview'),
      logLevel: 'error',
      build: { outDir: getBuildPath('preview') },
    }),
  ]);
  return () => rm(getBuildPath(), { recursive: true });
}
