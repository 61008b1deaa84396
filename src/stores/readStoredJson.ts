import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';

/** Resolves to null if `key` is absent or its value is not JSON that matches `schema`. */
export async function readStoredJson<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key);
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
