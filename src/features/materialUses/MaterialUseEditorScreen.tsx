import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/useEditorForm';
import { useEditorTarget } from '@/components/form/useEditorTarget';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { EMPTY_MATERIAL_USE_FIELDS, materialUseFieldsSchema } from '@/core/records/materialUse';
import { deleteMaterialUse, getMaterialUse, saveMaterialUse } from '@/db/materialUses';
import { getWork } from '@/db/works';
import { useDatabaseWrite } from '@/stores/database';

import { MaterialUseForm } from './MaterialUseForm';

export function MaterialUseEditorScreen(): ReactNode {
  const { workId, materialUseId } = useLocalSearchParams<{
    workId: string;
    materialUseId?: string;
  }>();
  const write = useDatabaseWrite();
  const work = useEditorTarget(getWork, workId);
  const target = useEditorTarget(getMaterialUse, materialUseId);
  const form = useEditorForm(materialUseFieldsSchema, target.record ?? EMPTY_MATERIAL_USE_FIELDS);
  if (!work.record) return <NotFoundScreen noun="work" />;

  return (
    <EditorScreen
      noun="material"
      target={target}
      form={form}
      onSave={(fields) =>
        write((database, { now }) =>
          saveMaterialUse(database, target.id, { ...fields, workId }, now),
        )
      }
      deletion={{
        getMessage: () => 'It will be removed from this work. Your stock stays as it is.',
        onDelete: (use) => write((database, { now }) => deleteMaterialUse(database, use, now)),
      }}
    >
      <MaterialUseForm form={form} />
    </EditorScreen>
  );
}
