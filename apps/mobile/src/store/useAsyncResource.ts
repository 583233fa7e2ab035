import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/** Opens a resource for the lifetime of a component. Returns null until it is open. */
export function useAsyncResource<Resource>(
  openResource: () => Promise<Resource>,
  closeResource?: (resource: Resource) => void
): Resource | null {
  const [resource, setResource] = useState<Resource | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const pendingResource = openResource();
    pendingResource.then(setResource, showBoundary);
    return () => void pendingResource.then(closeResource, () => {});
  }, [openResource, closeResource, showBoundary]);

  return resource;
}
