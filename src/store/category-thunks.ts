import {
  categoryNamed,
  categoryNameProblem,
  OTHER_ID,
  renumbered,
  withCategoryMoved,
} from '../lib/categories/category';
import { trimText } from '../lib/fields/text';
import { entryKey } from '../lib/storage/stored-format';
import { toInstant } from '../lib/time/instant';
import { changePreference, commit, done, refused, writePreference, type Outcome } from './commit';
import { entriesMoved } from './events';
import { selectAllEntries, selectCategories } from './selectors';
import type { Thunk } from './types';

/** A step of a commit. Resolves to the id of the category with this name, adding it if there is none. */
export function findOrWriteCategory(name: string): Thunk<Promise<string>> {
  return async (dispatch, getState, { newId }) => {
    const categories = selectCategories(getState());
    const existing = categoryNamed(categories, name);
    if (existing) return existing.id;
    const category = { id: newId(), name: trimText(name), sortOrder: categories.length, builtIn: false };
    await dispatch(writePreference('categories', [...categories, category]));
    return category.id;
  };
}

export function addCategory(name: string): Thunk<Promise<Outcome<string>>> {
  return commit(async (dispatch) => {
    const problem = categoryNameProblem(name, []);
    return problem ? refused(problem) : done(await dispatch(findOrWriteCategory(name)));
  });
}

export function renameCategory(id: string, name: string): Thunk<Promise<Outcome>> {
  return commit(async (dispatch, getState) => {
    const categories = selectCategories(getState());
    const problem = categoryNameProblem(
      name,
      categories.filter((category) => category.id !== id),
    );
    if (problem) return refused(problem);
    const renamed = categories.map((category) =>
      category.id === id ? { ...category, name: trimText(name) } : category,
    );
    return done(await dispatch(writePreference('categories', renamed)));
  });
}

export function moveCategory(id: string, step: -1 | 1): Thunk<Promise<Outcome>> {
  return changePreference('categories', (categories) => withCategoryMoved(categories, id, step));
}

/** The entries move before the category goes, so an interruption leaves each of them in one that exists. */
export function removeCategory(id: string): Thunk<Promise<Outcome>> {
  return commit(async (dispatch, getState, { records, now }) => {
    if (id === OTHER_ID) return refused('This category cannot be deleted.');
    const updatedAt = toInstant(now());
    const moved = selectAllEntries(getState())
      .filter((entry) => entry.categoryId === id)
      .map((entry) => ({ ...entry, categoryId: OTHER_ID, updatedAt }));
    if (moved.length > 0) {
      await records.write(moved.map((entry) => [entryKey(entry.id), entry]));
      dispatch(entriesMoved(moved));
    }
    const remaining = selectCategories(getState()).filter((category) => category.id !== id);
    return done(await dispatch(writePreference('categories', renumbered(remaining))));
  });
}
