export { BenchScreen as default } from '@/features/bench/list/BenchScreen';
