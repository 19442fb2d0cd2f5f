import { useState, type ReactElement } from 'react';

import type { Category } from '../../lib/categories/category';
import { renameCategory } from '../../store/category-thunks';
import { useAppDispatch } from '../../store/hooks';
import { Labelled } from '../labelled';
import { QuestionDialog } from '../question-dialog';
import { TextBox } from '../text-box';

export function RenameDialog({ category, onClose }: { category: Category; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [name, setName] = useState(category.name);
  const [problem, setProblem] = useState<string | null>(null);

  async function rename(): Promise<void> {
    const outcome = await dispatch(renameCategory(category.id, name));
    if (outcome.ok) onClose();
    else setProblem(outcome.message);
  }

  return (
    <QuestionDialog question={`Rename “${category.name}”`} yes="Rename" onYes={() => void rename()} onNo={onClose}>
      <Labelled label="Category name" problem={problem}>
        <TextBox
          spokenAs="Category name"
          value={name}
          onChangeText={setName}
          isInvalid={problem !== null}
          onSubmitEditing={() => void rename()}
          autoFocus
        />
      </Labelled>
    </QuestionDialog>
  );
}
