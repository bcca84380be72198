import { once } from 'node:events';
import { request } from 'node:http';
import type { ApiClient } from '../../dev/apiClient';

/** Sends half of a form. Gives the function that sends the rest, which gives the reply's status. */
export async function startUpload(url: string, { tokens }: ApiClient, form: FormData) {
  const encoded = new Response(form);
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const half = bytes.length >> 1;
  const upload = request(url, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${tokens.accessToken}`,
      'Content-Type': encoded.headers.get('Content-Type'),
    },
  });
  // A refusal can come before the rest has been sent.
  const replied = once(upload, 'response');
  replied.catch(() => {});
  upload.on('error', () => {}).write(bytes.subarray(0, half));

  return async () => {
    upload.end(bytes.subarray(half));
    const [reply] = await replied;
    return reply.resume().statusCode;
  };
}
