export { CopyPhotosScreen as default } from '@/features/backup/photoTransfer/PhotoTransferScreen';
