import { createFixture, interceptOnce } from '@/__tests__/media/support/fixture';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('the idle timeout', () => {
  it.each(['manifest', 'tree'])('expires 30 s after the last byte of "%s"', async (key) => {
    const { store, server } = createFixture();
    server.setFault('stall', { key });
    void store.getState().downloadPack();

    await jest.advanceTimersByTimeAsync(29_999);
    expect(store.getState().status).toBe('downloading');

    await jest.advanceTimersByTimeAsync(1);
    expect(store.getState()).toMatchObject({ status: 'failed', failure: { kind: 'timeout' } });
  });

  it.each(['/media/manifest', '/media/tree.mp4'])(
    'aborts %s if no headers arrive',
    async (path) => {
      const { store, server } = createFixture();
      const createResponse = jest.fn((_request: Request) => new Promise<Response>(() => {}));
      interceptOnce(server, path, createResponse);

      void store.getState().downloadPack();
      await jest.advanceTimersByTimeAsync(30_000);

      expect(store.getState().failure).toEqual({ kind: 'timeout' });
      expect(createResponse.mock.calls[0][0].signal.aborted).toBe(true);
    },
  );

  it('lets a slow link finish when bytes arrive every 29 s', async () => {
    const { store, server } = createFixture();
    server.setFault('delay', { delayMs: 29_000 });
    void store.getState().downloadPack();

    await jest.advanceTimersByTimeAsync(3 * 29_000);
    expect(store.getState().status).toBe('downloading');

    await jest.advanceTimersByTimeAsync(29_000);
    expect(store.getState().status).toBe('finished');
  });
});
