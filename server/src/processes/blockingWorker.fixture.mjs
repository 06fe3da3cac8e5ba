// A worker for processPool.test.ts that never responds to a request with `blocks` set.
process.on('message', ({ blocks }) => {
  if (!blocks) {
    process.send('done');
  }
});
process.send('ready');
