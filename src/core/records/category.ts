import * as z from 'zod';

import { requireName } from './fields';

export const categoryFieldsSchema = z.object({ name: requireName('Give this category a name.') });
