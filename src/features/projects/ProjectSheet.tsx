import type { ReactElement } from 'react';
import { FormSheet } from '../../components/forms/FormSheet';
import { useTitleForm } from '../../components/forms/useTitleForm';
import { TextField } from '../../components/ui';
import type { Result } from '../../domain/result';
import type { ProjectFields } from '../../domain/types';

interface ProjectSheetProps {
  heading: string;
  submitLabel: string;
  initialFields?: ProjectFields;
  onSubmit: (fields: ProjectFields) => Result<unknown>;
}

export function ProjectSheet({
  heading,
  submitLabel,
  initialFields,
  onSubmit,
}: ProjectSheetProps): ReactElement {
  const form = useTitleForm(initialFields ?? {}, onSubmit);
  return (
    <FormSheet
      title={heading}
      submitLabel={submitLabel}
      isDirty={form.isDirty}
      onSubmit={form.submit}
    >
      <TextField {...form.titleFieldProps} />
      <TextField
        {...form.problemFieldProps}
        label="The larger problem (optional)"
      />
    </FormSheet>
  );
}
