export { TabsLayout as default } from '@/features/launch/TabsLayout';
