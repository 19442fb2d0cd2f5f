import { applyDraft, type Draft } from '../lib/entries/draft';
import type { Entry, Status } from '../lib/entries/entry';
import { NEXT_STATUSES, standingAfter, type Standing } from '../lib/entries/status';
import { trimText } from '../lib/fields/text';
import { FREE_ENTRY_LIMIT } from '../lib/premium/entitlement';
import { entryKey } from '../lib/storage/stored-format';
import { toInstant } from '../lib/time/instant';
import { findOrWriteCategory } from './category-thunks';
import { commit, done, refused, type Outcome, type Refusal } from './commit';
import { dropDraft } from './draft-thunks';
import { entryRemoved, entrySaved } from './events';
import { askForFirstReminder } from './reminder-thunks';
import { selectCategory, selectEntry, selectHasRoom } from './selectors';
import type { Thunk } from './types';

const GONE = refused('This entry has been deleted.');
const NO_ROOM: Refusal = { ...refused(`The free plan holds ${FREE_ENTRY_LIMIT} entries.`), needsPremium: true };

function writeEntry(entry: Entry): Thunk<Promise<Outcome<Entry>>> {
  return async (dispatch, _getState, { records }) => {
    await records.write([[entryKey(entry.id), entry]]);
    dispatch(entrySaved(entry));
    return done(entry);
  };
}

function writeDraftAsEntry(draft: Draft): Thunk<Promise<Outcome<Entry>>> {
  return async (dispatch, getState, { now }) => {
    const current = selectEntry(getState(), draft.id);
    if (!current && !draft.isNew) return GONE;
    if (!current && !selectHasRoom(getState())) return NO_ROOM;
    const applied = applyDraft(draft, current, now());
    if (!applied.ok) return refused(applied.message);

    const { newCategory = '', categoryId: chosenId } = draft.changes;
    let { categoryId } = applied.value;
    if (trimText(newCategory)) categoryId = await dispatch(findOrWriteCategory(newCategory));
    else if (chosenId) categoryId = selectCategory(getState(), chosenId).id;
    return dispatch(writeEntry({ ...applied.value, categoryId }));
  };
}

/** The one way in for an entry, so no screen or link can pass the free limit or a field's rule. */
export function saveEntry(draft: Draft): Thunk<Promise<Outcome<Entry>>> {
  return async (dispatch) => {
    const outcome = await dispatch(commit(writeDraftAsEntry(draft)));
    if (outcome.ok) {
      await dispatch(dropDraft(draft.id));
      void dispatch(askForFirstReminder(outcome.value));
    }
    return outcome;
  };
}

function writeStanding(entry: Entry, standing: Standing): Thunk<Promise<Outcome<Entry>>> {
  return (dispatch, _getState, { now }) =>
    dispatch(writeEntry({ ...entry, ...standing, updatedAt: toInstant(now()) }));
}

export type StatusMove = { id: string; from: Standing; to: Status };

export function moveStatus(id: string, to: Status): Thunk<Promise<Outcome<StatusMove>>> {
  return commit(async (dispatch, getState, { now }) => {
    const entry = selectEntry(getState(), id);
    if (!entry) return GONE;
    const { status, resultAt } = entry;
    if (!NEXT_STATUSES[status].includes(to)) return refused(`This entry is already marked ${status}.`);
    await dispatch(writeStanding(entry, standingAfter(to, resultAt, now())));
    void dispatch(askForFirstReminder({ ...entry, status: to }));
    return done({ id, from: { status, resultAt }, to });
  });
}

export function undoStatusMove({ id, from, to }: StatusMove): Thunk<Promise<Outcome<Entry>>> {
  return commit(async (dispatch, getState) => {
    const entry = selectEntry(getState(), id);
    if (!entry) return GONE;
    return entry.status === to ? dispatch(writeStanding(entry, from)) : refused('The status has changed since.');
  });
}

export function removeEntry(id: string): Thunk<Promise<Outcome>> {
  return async (dispatch) => {
    const outcome = await dispatch(
      commit(async (_dispatch, _getState, { records }) => {
        await records.remove(entryKey(id));
        return done(dispatch(entryRemoved(id)));
      }),
    );
    if (outcome.ok) await dispatch(dropDraft(id));
    return outcome;
  };
}
