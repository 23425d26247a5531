import { locateSections } from '@/services/browsing/sections';
import { isFieldSort } from '@/services/browsing/sorts';

/** Resolves with every tile of `scope`, in the order of a field sort, `layout` or `resultSet`. */
export async function readListing(browsing, { scope, sort, layout, resultSet }, signal) {
  if (isFieldSort(sort)) {
    return browsing.getListing(scope, sort, { signal });
  }
  if (layout) {
    return browsing.getArrangedListing(scope, layout.rowIds, { signal });
  }
  const { rowIds, sections } = resultSet;
  const listing = await browsing.getArrangedListing(scope, rowIds, { signal });
  return { ...listing, sections: locateSections({ rowIds, sections }, listing.rowIds) };
}
