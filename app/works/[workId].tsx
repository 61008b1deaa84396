export { WorkDetailScreen as default } from '@/features/works/detail/WorkDetailScreen';
