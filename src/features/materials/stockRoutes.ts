import type { Href } from 'expo-router';

import type { StockItem } from '@/db/stockUsage';

import { isTimber } from './stockItem';

function getItemParams(item: StockItem): Record<string, string> {
  return isTimber(item) ? { timberId: item.id } : { hardwareId: item.id };
}

export function getItemHref(item: StockItem): Href {
  const pathname = isTimber(item) ? '/timbers/[timberId]' : '/hardware/[hardwareId]';
  return { pathname, params: getItemParams(item) };
}

export function getItemEditorHref(item: StockItem): Href {
  const pathname = isTimber(item) ? '/timber-editor' : '/hardware-editor';
  return { pathname, params: getItemParams(item) };
}

export function getNewUseHref(item: StockItem, workId: string): Href {
  return { pathname: '/material-use-editor', params: { ...getItemParams(item), workId } };
}
