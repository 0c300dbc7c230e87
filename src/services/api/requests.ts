import type { ApiRequest } from './baseQuery';
import { limits } from './limits.gen';

// A refetch reloads every loaded page, so pages after the first are as large as the server allows.
const LATER_PAGE_SIZE = limits.PageSize.maximum;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface CreateArgs<Body> {
  body: Body;
  idempotencyKey: string;
}

export interface UpdateArgs<Body> {
  id: string;
  body: Body;
}

/** The `infiniteQueryOptions` of every paged list. The first page has the cursor ''. */
export const cursorPaging = {
  initialPageParam: '',
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

export function buildPageRequest(
  url: string,
  cursor: string,
  params: object = {},
): ApiRequest {
  return {
    url,
    params:
      cursor === '' ? params : { ...params, cursor, limit: LATER_PAGE_SIZE },
  };
}

export function buildCreateRequest(
  url: string,
  { body, idempotencyKey }: CreateArgs<object>,
): ApiRequest {
  return {
    url,
    method: 'POST',
    data: body,
    headers: { 'Idempotency-Key': idempotencyKey },
  };
}

export function buildUpdateRequest(
  collectionUrl: string,
  { id, body }: UpdateArgs<object>,
): ApiRequest {
  return { url: `${collectionUrl}/${id}`, method: 'PATCH', data: body };
}

/** Returns the items of every loaded page. */
export function getPageItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(page => page.items);
}
