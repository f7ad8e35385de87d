/** Runs `operation` on a resource, and releases the resource whatever the outcome. */
export async function withResource<Resource extends { release(): void }, Result>(
  pendingResource: Resource | Promise<Resource>,
  operation: (resource: Resource) => Promise<Result>,
): Promise<Result> {
  const resource = await pendingResource;
  try {
    return await operation(resource);
  } finally {
    resource.release();
  }
}
