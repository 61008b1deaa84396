export { WorksScreen as default } from '@/features/works/list/WorksScreen';
