export { TimberDetailScreen as default } from '@/features/materials/detail/TimberDetailScreen';
