import { once } from 'node:events';
import { request } from 'node:http';
import { text as readText } from 'node:stream/consumers';

const BOUNDARY = 'wordsill-crop-boundary';

/**
 * Uploads `file` to the backend at `url`, and returns the status with the JSON body. It avoids
 * fetch and FormData, whose own work would be a tenth of the time that the benchmark measures.
 */
export async function postCrop(
  url: string,
  file: Uint8Array,
  { fieldName = 'image', signal }: { fieldName?: string; signal?: AbortSignal } = {},
): Promise<{ status: number; text: string; confidence: number }> {
  const disposition = `form-data; name="${fieldName}"; filename="crop.jpg"`;
  const body = Buffer.concat([
    Buffer.from(`--${BOUNDARY}\r\ncontent-disposition: ${disposition}\r\n\r\n`),
    file,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
  const headers = { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
  const upload = request(`${url}/recognize`, { method: 'POST', headers, signal }).end(body);
  const [response] = await once(upload, 'response');
  return { status: response.statusCode, ...JSON.parse(await readText(response)) };
}
