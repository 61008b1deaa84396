export { ToolDetailScreen as default } from '@/features/tools/detail/ToolDetailScreen';
