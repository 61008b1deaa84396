import type { ReactNode } from 'react';

import { Button } from '../Button';
import { MAGNIFIER_DRAWING } from '../drawings';
import { EmptyState } from '../EmptyState';
import { goBack } from './goBack';
import { Screen } from './Screen';

/** For an unknown route, or a route whose record (a `noun` such as "work") does not exist. */
export function NotFoundScreen({ noun = 'page' }: { noun?: string }): ReactNode {
  return (
    <Screen kind="detail" footer={<Button label="Go back" onPress={goBack} />}>
      <EmptyState
        drawing={MAGNIFIER_DRAWING}
        title={`This ${noun} isn’t here`}
        message="It may have been deleted, or the link may be out of date."
      />
    </Screen>
  );
}
