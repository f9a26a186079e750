export { NewJarScreen as default } from '@/features/shelf/NewJarScreen';
