import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { categoryNamed, categoryOf } from '../../lib/categories/category';
import type { EntryForm } from '../../lib/entries/entry-form';
import { trimText } from '../../lib/fields/text';
import { addCategory } from '../../store/category-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCategories } from '../../store/selectors';
import { LinkButton } from '../link-button';
import { OneOf } from '../one-of';
import { PickerBox } from '../picker-box';
import { useFill } from './editor-context';
import { FormSlot } from './form-slot';
import { TextSlot } from './text-slot';

export function CategorySlot(): ReactElement {
  const dispatch = useAppDispatch();
  const fill = useFill();
  const { setError } = useFormContext<EntryForm>();
  const categories = useAppSelector(selectCategories);
  const [categoryId, newCategory] = useWatch<EntryForm, ['categoryId', 'newCategory']>({
    name: ['categoryId', 'newCategory'],
  });
  const [isOpened, setIsOpened] = useState(newCategory !== '');

  const typed = trimText(newCategory);
  const chosen = categoryOf(categories, categoryId);
  // Save makes a category of what is typed here, so it must not be out of sight.
  const isOpen = isOpened || typed !== '';

  function choose(id: string): void {
    fill({ categoryId: id, newCategory: '' });
    setIsOpened(false);
  }

  async function create(): Promise<void> {
    const outcome = await dispatch(addCategory(typed));
    if (outcome.ok) choose(outcome.value);
    else setError('newCategory', { message: outcome.message });
  }

  function toggle(): void {
    Keyboard.dismiss();
    setIsOpened(!isOpen);
  }

  const existing = categoryNamed(categories, typed);
  const offer = existing ? `Use “${existing.name}”` : `Create “${typed}”`;
  return (
    <>
      <FormSlot
        name="categoryId"
        label="Category"
        below={
          isOpen && (
            <OneOf
              spokenAs="Categories"
              options={categories}
              titleOf={({ name }) => name}
              chosen={chosen}
              onChoose={({ id }) => choose(id)}
            />
          )
        }
      >
        <PickerBox spokenAs="Category" glyph={ChevronDown} text={chosen.name} isOpen={isOpen} onPress={toggle} />
      </FormSlot>
      {isOpen && (
        <TextSlot
          name="newCategory"
          label="New category"
          onSubmitEditing={() => typed && void create()}
          below={typed !== '' && <LinkButton title={offer} glyph={Plus} onPress={() => void create()} />}
        />
      )}
    </>
  );
}
