export { EstimatesScreen as default } from '@/features/bench/estimates/EstimatesScreen';
