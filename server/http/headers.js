export function addCommonHeaders(app) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers({
      // Private unless a route says otherwise.
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      // The app follows this clock, not the phone's.
      'ongi-time': app.clock.now().getTime(),
    });
    done();
  });
}
