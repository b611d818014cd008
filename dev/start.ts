/** `npm run dev`: prepares the database, then runs the API server beside Expo. */
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const PYTHON_PATH = resolve('server/.venv/bin/python');
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';
const EXPO_PORT = 8081;
const PREVIEW_ORIGINS = [`http://localhost:${EXPO_PORT}`, `http://127.0.0.1:${EXPO_PORT}`];
// Listening on every interface lets a phone on the same network connect.
const SERVER_COMMAND =
  'uvicorn app.main:create_app --factory --host 0.0.0.0 --port 8000 --no-access-log';

if (!existsSync('server/.venv/bin/uvicorn')) {
  console.error(`The server's packages are missing. Install them with:\n\n  ${INSTALL_COMMAND}\n`);
  process.exit(1);
}

for (const command of ['alembic upgrade head', 'app.cli publish']) {
  const { status } = spawnSync(PYTHON_PATH, ['-m', ...command.split(' ')], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

console.log(`\nBrowser preview: ${PREVIEW_ORIGINS[0]}/preview.html\n`);

const children = [
  spawn(PYTHON_PATH, ['-m', ...SERVER_COMMAND.split(' ')], {
    cwd: 'server',
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { CORS_ORIGINS: PREVIEW_ORIGINS.join(','), ...process.env },
  }),
  // Expo gets the terminal, which it needs for the QR code and its keyboard commands.
  spawn('expo', ['start', '--port', String(EXPO_PORT), ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_FOLDER: 'dev/public' },
  }),
];

function stopChildren(): void {
  for (const child of children) child.kill();
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
for (const child of children) {
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}
