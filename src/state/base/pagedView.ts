import type { StoreTools } from './defineStore';
import { liveView, type LiveView } from './liveView';
import type { Topic } from '../../core/changes';

const PAGE = 30;

export type PagedView<View> = LiveView<View> & { showMore: () => void; showFirstPage: () => void };

type Tools<View> = Pick<StoreTools<LiveView<View>>, 'services' | 'set' | 'get'>;

/** A live view of a long list, which reads only as many rows as have been scrolled to. */
export function pagedView<View extends { rows: unknown[] }>(
  tools: Tools<View>,
  topics: Topic[],
  read: (limit: number) => View,
): PagedView<View> {
  let limit = PAGE;
  const live = liveView(tools, topics, () => read(limit));

  function show(rows: number): void {
    limit = rows;
    live.reload();
  }

  return {
    ...live,
    showMore() {
      const mayBeMore = (tools.get().view?.rows.length ?? 0) >= limit;
      if (mayBeMore) show(limit + PAGE);
    },
    showFirstPage: () => show(PAGE),
  };
}
