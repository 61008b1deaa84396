export { EntryScreen as default } from '@/features/knowledge/EntryScreen';
