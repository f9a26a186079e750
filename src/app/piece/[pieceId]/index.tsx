export { PieceDetailScreen as default } from '@/features/bench/piece/PieceDetailScreen';
