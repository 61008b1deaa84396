import { create } from 'zustand';

export type ToolsSegment = 'tools' | 'notes';

export const useToolsTabState = create<{ segment: ToolsSegment; query: string }>(() => ({
  segment: 'tools',
  query: '',
}));

/** Also clears the search, so that every row of `segment` is visible. */
export function selectToolsSegment(segment: ToolsSegment): void {
  useToolsTabState.setState({ segment, query: '' });
}

export function setToolsQuery(query: string): void {
  useToolsTabState.setState({ query });
}
