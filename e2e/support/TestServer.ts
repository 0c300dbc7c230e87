import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { preview, type PreviewServer } from 'vite';
import { createApiProxy } from '../../dev/preview/apiProxy.ts';
import { getBuildPath } from './paths.ts';

export interface ServerOptions {
  /** none: no user. accounts: the test logins. office: also rooms, weeks of visits and meetings. */
  seed: 'none' | 'accounts' | 'office';
  /** The ISO time at which the server's clock starts running. */
  startTime: string;
  /** Overrides server settings. With DATABASE_URL, the server joins that database and creates none. */
  settings: Record<string, string>;
}

/** The development server on its own database, and the preview that talks to it. */
export class TestServer {
  apiUrl = '';
  databaseUrl = '';
  previewUrl = '';
  log = '';
  private process?: ChildProcess;
  private previewServer?: PreviewServer;

  async startServer({ seed, startTime, settings }: ServerOptions) {
    const child = spawn(
      getBuildPath('devserver'),
      [
        `-seed=${seed}`,
        `-now=${startTime}`,
        `-temporary=${!settings.DATABASE_URL}`,
      ],
      {
        env: {
          ...process.env,
          LISTEN_ADDRESS: '127.0.0.1:0',
          OFFICE_TIME_ZONE: 'Europe/Berlin',
          UPLOAD_DIRECTORY: getBuildPath('uploads'),
          REDIS_URL: '',
          SMTP_URL: '',
          ...settings,
        },
      },
    );
    this.process = child;
    child.stderr.on('data', chunk => (this.log += chunk));
    for await (const line of createInterface(child.stdout)) {
      Object.assign(this, JSON.parse(line));
      break;
    }
    if (!this.apiUrl) {
      throw new Error(`devserver exited before it listened: ${this.log}`);
    }
    this.previewServer = await preview({
      configFile: false,
      logLevel: 'silent',
      build: { outDir: getBuildPath('preview') },
      preview: {
        host: '127.0.0.1',
        port: 0,
        proxy: createApiProxy(this.apiUrl),
      },
    });
    this.previewUrl = this.previewServer.resolvedUrls?.local[0] ?? '';
  }

  /** An open app learns the new time from its next heartbeat, or on reload. */
  async setTime(isoTime: string) {
    const response = await fetch(
      `${this.apiUrl}/dev/clock?now=${encodeURIComponent(isoTime)}`,
      { method: 'PUT' },
    );
    if (!response.ok) {
      throw new Error(await response.text());
    }
  }

  async stopServer() {
    await this.previewServer?.close();
    if (this.process?.kill()) {
      await once(this.process, 'exit');
    }
  }
}
