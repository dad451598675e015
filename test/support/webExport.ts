import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** Runs `expo export` in `root`; `folder` is relative to it. */
export function exportApp(platform, folder, root = '.') {
  const command = ['expo', 'export', '--clear', '--platform', platform, '--output-dir', folder];
  execFileSync('npx', command, {
    cwd: root,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}

export async function serve(folder) {
  const server = createServer(sirv(folder, { single: true, maxAge: 3600 })).listen(0, '127.0.0.1');
  await once(server.unref(), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
