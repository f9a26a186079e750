export { JarScreen as default } from '@/features/shelf/JarScreen';
