/** Uploads `file` to the backend at `url`, and returns the status with the JSON body. */
export async function postCrop(
  url: string,
  file: Uint8Array,
  { fieldName = 'image', signal }: { fieldName?: string; signal?: AbortSignal } = {},
): Promise<{ status: number; text: string; confidence: number }> {
  const body = new FormData();
  body.append(fieldName, new Blob([new Uint8Array(file)], { type: 'image/jpeg' }), 'crop.jpg');
  const response = await fetch(`${url}/recognize`, { method: 'POST', body, signal });
  return { status: response.status, ...(await response.json()) };
}
