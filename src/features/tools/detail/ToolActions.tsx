import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { goBack } from '@/components/screen/goBack';
import type { Tool } from '@/db/schema';
import { confirmDeletion } from '@/stores/dialog';

import { openToolEditor } from '../toolRoutes';
import { useToolDeletion } from '../useToolDeletion';

/** The header buttons of Tool detail. */
export function ToolActions({ tool }: { tool: Tool }): ReactNode {
  const deletion = useToolDeletion(tool.id);

  function requestDeletion(): void {
    confirmDeletion('tool', deletion.getMessage(tool), () => {
      deletion.onDelete(tool);
      goBack();
    });
  }

  return (
    <>
      <IconButton label="Edit tool" icon={Pencil} onPress={() => openToolEditor(tool.id)} />
      <IconButton label="Delete tool" icon={Trash} onPress={requestDeletion} />
    </>
  );
}
