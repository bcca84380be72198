import { PassThrough, type Readable } from 'node:stream';

const PART_BYTES = 300 * 1024;

export interface ReplyWriter {
  add(json: Buffer): void;
  /** Part of it has gone, so the request can no longer be refused or start again. */
  hasStarted(): boolean;
}

/**
 * JSON that starts to leave while the rest is being written, unless it is short. The writer never
 * waits for a slow caller, so it may hold a transaction.
 */
export function earlyReply(write: (writer: ReplyWriter) => Promise<void>) {
  return new Promise<Buffer | Readable>((resolve, reject) => {
    const held: Buffer[] = [];
    let heldBytes = 0;
    let stream: PassThrough | undefined;

    function takeHeld() {
      heldBytes = 0;
      return Buffer.concat(held.splice(0));
    }

    function add(json: Buffer) {
      held.push(json);
      heldBytes += json.length;
      if (heldBytes < PART_BYTES) return;
      // A fault can come before the stream has a reader, who then finds it destroyed.
      stream ??= new PassThrough().on('error', () => {});
      resolve(stream);
      stream.write(takeHeld());
    }

    write({ add, hasStarted: () => stream !== undefined }).then(
      () => (stream ? stream.end(takeHeld()) : resolve(takeHeld())),
      (error: Error) => (stream ? stream.destroy(error) : reject(error)),
    );
  });
}
