export { WorkshopScreen as default } from '@/features/workshop/WorkshopScreen';
