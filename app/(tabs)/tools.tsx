export { ToolsScreen as default } from '@/features/tools/list/ToolsScreen';
