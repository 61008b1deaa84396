import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { Text } from '@/components/Text';
import { EMPTY_WORK_FIELDS, workFieldsSchema, type WorkFields } from '@/core/records/work';
import { runUserAction } from '@/stores/runUserAction';

interface NewWorkFormProps {
  stepTitle: string;
  initialTitle: string;
  onSubmit: (fields: WorkFields) => void;
}

export function NewWorkForm({ stepTitle, initialTitle, onSubmit }: NewWorkFormProps): ReactNode {
  const { control, handleSubmit } = useEditorForm(workFieldsSchema, {
    ...EMPTY_WORK_FIELDS,
    title: initialTitle,
  });
  const submitForm = handleSubmit(onSubmit);
  return (
    <>
      <Text color="textSecondary">{`Name the piece, and “${stepTitle}” becomes its first step.`}</Text>
      <TextField
        control={control}
        name="title"
        label="Title"
        isRequired
        isLastInput
        onSubmitEditing={() => runUserAction(submitForm)}
      />
      <Button label="Add work" onPress={submitForm} />
    </>
  );
}
