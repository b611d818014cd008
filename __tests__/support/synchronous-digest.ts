import { createHash } from 'node:crypto';

// Node computes crypto.subtle.digest on another thread, which fake timers can overtake.
// This replacement returns the same digest in a microtask.
crypto.subtle.digest = async (algorithm, data) =>
  Uint8Array.from(
    createHash(algorithm as string)
      .update(data as Uint8Array)
      .digest(),
  ).buffer;
