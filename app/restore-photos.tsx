export { RestorePhotosScreen as default } from '@/features/backup/photoTransfer/PhotoTransferScreen';
