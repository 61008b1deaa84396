export { HardwareDetailScreen as default } from '@/features/materials/detail/HardwareDetailScreen';
