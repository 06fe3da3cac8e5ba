/**
 * Reads a stream to its end, because a sender hears nothing until it has finished. `use` gets the
 * chunks, or nothing if they did not fit or stopped being wanted. They count until it is done.
 */
type Hold = <Result>(
  stream: AsyncIterable<Buffer>,
  use: (chunks: Buffer[] | undefined) => Promise<Result>,
  isWanted?: () => boolean,
) => Promise<Result>;

/** One allowance of memory for all the streams that arrive at once. */
export function createByteBudget(maxBytes: number): Hold {
  let heldBytes = 0;
  return async (stream, use, isWanted = () => true) => {
    const chunks: Buffer[] = [];
    const release = (): void =>
      chunks.splice(0).forEach(chunk => (heldBytes -= chunk.length));
    let fits = true;
    try {
      for await (const chunk of stream) {
        fits &&= isWanted() && heldBytes < maxBytes;
        if (fits) {
          chunks.push(chunk);
          heldBytes += chunk.length;
        } else {
          release();
        }
      }
      return await use(fits ? chunks : undefined);
    } finally {
      release();
    }
  };
}
