import type { ReactElement, ReactNode } from 'react';
import { ListSkeleton } from '../../ui/Skeleton';
import { LoadErrorState } from '../components/LoadErrorState';
import type { Catalog } from './Catalog';
import { useCatalog } from './useCatalog';

interface CatalogLoaderProps {
  skeleton?: ReactElement;
  children?: (catalog: Catalog) => ReactNode;
}

/** Renders `children` with the catalog, or else its loading, error or offline state. */
export function CatalogLoader({
  skeleton = <ListSkeleton />,
  children,
}: CatalogLoaderProps): ReactNode {
  const { data: catalog, error, isFetching, refetch } = useCatalog();
  if (catalog) {
    return children?.(catalog);
  }
  return error && !isFetching ? (
    <LoadErrorState title="The catalog didn’t load" error={error} onRetry={refetch} />
  ) : (
    skeleton
  );
}
