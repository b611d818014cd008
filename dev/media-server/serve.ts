// Usage: npx tsx dev/media-server/serve.ts [--port 8001] [--fault KIND] [--key KEY] [--delay-ms MS]
import { readFileSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { FAULT_KINDS } from '@/dev/media-server/faults';
import { createStandInServer, type StandInServer } from '@/dev/media-server/stand-in-server';
import { fetchApiUrl } from '@/lib/api/client';
import { listVideoKeys } from '@/lib/program/media-keys';
import { bundledProgram } from '@/lib/program/program';

const HOST = '127.0.0.1';
const DISCONNECT_DELAY_MS = 500;

// The browser preview runs on another port.
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Expose-Headers': 'Content-Range',
};

const flagsSchema = z.object({
  port: z.coerce.number().int().min(1).max(65_535).default(8001),
  fault: z.enum(FAULT_KINDS).nullable().default(null),
  key: z.string().optional(),
  'delay-ms': z.coerce.number().nonnegative().optional(),
});

function parseFlags(): z.infer<typeof flagsSchema> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string' },
      fault: { type: 'string' },
      key: { type: 'string' },
      'delay-ms': { type: 'string' },
    },
  });
  const result = flagsSchema.safeParse(values);
  if (result.success) return result.data;
  console.error(z.prettifyError(result.error));
  process.exit(2);
}

/** Assigns one of the two clip files to each key that the program requires. */
function loadClips(): Record<string, Uint8Array> {
  const entryClip = readFileSync(join(__dirname, 'clips/entry.mp4'));
  const holdClip = readFileSync(join(__dirname, 'clips/hold.mp4'));
  const keys = listVideoKeys(bundledProgram);
  return Object.fromEntries(
    keys.map((key) => [key, key.endsWith('_entry') ? entryClip : holdClip]),
  );
}

async function forwardRequest(
  server: StandInServer,
  incoming: IncomingMessage,
  outgoing: ServerResponse,
): Promise<void> {
  const { range } = incoming.headers;
  try {
    const response = await fetchApiUrl(server, incoming.url ?? '/', {
      headers: range ? { Range: range } : {},
    });
    outgoing.setHeaders(response.headers).writeHead(response.status, CORS_HEADERS);
    for await (const chunk of response.body ?? []) outgoing.write(chunk);
    outgoing.end();
  } catch {
    // "offline" or "drop". A client discards unread bytes when the socket closes, hence the delay.
    setTimeout(() => outgoing.destroy(), DISCONNECT_DELAY_MS);
  }
}

const { port, fault, key, 'delay-ms': delayMs } = parseFlags();
const server = createStandInServer(loadClips());
server.setFault(fault, { key, delayMs });

createServer((incoming, outgoing) => forwardRequest(server, incoming, outgoing)).listen(
  port,
  HOST,
  () => console.log(`Stand-in media server: http://${HOST}:${port} (fault: ${fault ?? 'none'})`),
);
