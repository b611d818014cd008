import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expect } from '@playwright/test';

export type ApiServer = { url: string; stop(): Promise<void> };

/** Runs the real server on loopback, with the committed clips and a temporary SQLite database. */
export async function startApiServer(
  port: number,
  allowedOrigin: string | undefined,
): Promise<ApiServer> {
  const databaseDirectory = mkdtempSync(join(tmpdir(), 'unfurl-e2e-'));
  const options = {
    cwd: resolve('server'),
    env: {
      ...process.env,
      DATABASE_URL: `sqlite:///${databaseDirectory}/catalogue.db`,
      CORS_ORIGINS: allowedOrigin,
    },
  };
  execFileSync('.venv/bin/alembic', ['upgrade', 'head'], { ...options, stdio: 'pipe' });
  execFileSync('.venv/bin/python', ['-m', 'app.cli', 'publish'], options);
  const serverArguments = `app.main:create_app --factory --port ${port} --log-level warning`;
  const child = spawn('.venv/bin/uvicorn', serverArguments.split(' '), {
    ...options,
    stdio: 'inherit',
  });
  const exit = once(child, 'exit');

  const url = `http://127.0.0.1:${port}`;
  await expect(() => fetch(`${url}/health`)).toPass({ timeout: 60_000 });
  return {
    url,
    async stop() {
      child.kill();
      await exit;
      rmSync(databaseDirectory, { recursive: true, force: true });
    },
  };
}
