import type { ReactElement } from 'react';
import { FormSheet } from '../../components/forms/FormSheet';
import { useTitleForm } from '../../components/forms/useTitleForm';
import { TextField } from '../../components/ui';
import type { IdeaFile } from '../../domain/types';
import { useActions } from '../../store/hooks';

export function RenameSheet({ file }: { file: IdeaFile }): ReactElement {
  const actions = useActions();
  const form = useTitleForm({ title: file.title }, ({ title }) =>
    actions.updateFile(file.id, { title }, { title: file.title }),
  );
  return (
    <FormSheet
      title="Rename file"
      isDirty={form.isDirty}
      onSubmit={form.submit}
    >
      <TextField {...form.titleFieldProps} autoFocus selectTextOnFocus />
    </FormSheet>
  );
}
