import { awaitedMs, type Entry } from '../../lib/entries/entry';
import { nextDateText } from '../../lib/entries/entry-text';
import { countdownTo, type Countdown } from '../../lib/time/countdown';
import { useAppSelector } from '../../store/hooks';
import { selectCategory, selectFollowUp, selectNow } from '../../store/selectors';

type EntrySummary = {
  categoryName: string;
  nextDate: string;
  countdown: Countdown | null;
  followUp: string | null;
};

/** What a row and the detail's top card say about an entry at this minute. */
export function useEntrySummary(entry: Entry): EntrySummary {
  const nowMs = useAppSelector(selectNow);
  const dateMs = awaitedMs(entry);
  return {
    categoryName: useAppSelector((state) => selectCategory(state, entry.categoryId).name),
    nextDate: nextDateText(entry, nowMs),
    countdown: dateMs === null ? null : countdownTo(dateMs, nowMs),
    followUp: useAppSelector((state) => selectFollowUp(state, entry)),
  };
}
